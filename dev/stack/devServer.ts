import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { Browser } from 'playwright-core';

import type { ReceivedEmail } from '../../test/fakes/smtpServer';
import { DEV_SERVER_URL, EMULATOR_HOST, PORTS, PREVIEW_URL } from '../emulators/config';
import { launchChromium } from './chromium';
import { addShutdownTask } from './shutdown';

async function renderPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}

/** Serves what a browser cannot do itself: `POST /pdf` prints HTML, and `GET /emails?to=` reads `inbox`. */
export async function startDevServer(inbox: readonly ReceivedEmail[]): Promise<void> {
  const browser = await launchChromium();
  addShutdownTask(() => browser.close());

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '/', DEV_SERVER_URL);
    response.setHeader('Access-Control-Allow-Origin', PREVIEW_URL);
    if ((request.headers.origin ?? PREVIEW_URL) !== PREVIEW_URL) {
      response.writeHead(403).end();
    } else if (request.method === 'POST' && pathname === '/pdf') {
      const pdf = await renderPdf(browser, await readText(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } else if (request.method === 'GET' && pathname === '/emails') {
      const emails = inbox.filter((email) => email.to === searchParams.get('to'));
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(emails));
    } else {
      response.writeHead(404).end();
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(error);
      response.writeHead(500).end();
    });
  });
  await once(server.listen(PORTS.devServer, EMULATOR_HOST), 'listening');
  addShutdownTask(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });
}
