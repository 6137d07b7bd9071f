import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { getListeningPort } from './listeningPort';

export const SPEECH_API_PATH = '/v1/audio/transcriptions';
export const FAKE_SPEECH_API_KEY = 'fake-speech-api-key';
export const FAKE_TRANSCRIPT =
  '[Dictée simulée] Suivie à domicile en soins palliatifs, sa fille est présente.';

export interface SpeechRequest {
  audio: Buffer;
  fileName: string;
  mimeType: string;
  model: unknown;
  language: unknown;
}

export interface SpeechProviderServer {
  port: number;
  close(): Promise<void>;
}

interface SpeechProviderOptions {
  /** 0 selects a free port. */
  port: number;
  onRequest?(request: SpeechRequest): void;
}

/** The subset of the web `FormData` that React Native's global declaration hides. */
interface MultipartForm {
  get(name: string): unknown;
}

async function parseSpeechRequest(request: IncomingMessage): Promise<SpeechRequest> {
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  const body = new Uint8Array(await buffer(request));
  const form = (await new Response(body, { headers }).formData()) as unknown as MultipartForm;
  const file = form.get('file');
  if (!(file instanceof File)) throw new Error('The request has no file part');
  return {
    audio: Buffer.from(await file.arrayBuffer()),
    fileName: file.name,
    mimeType: file.type,
    model: form.get('model'),
    language: form.get('language'),
  };
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendReply(response: ServerResponse, audio: Buffer): void {
  const [, command, argument = ''] = /^(status|text|body|hang|reset):(.*)$/s.exec(audio.toString()) ?? [];
  if (command === 'hang') return;
  if (command === 'reset') response.destroy();
  else if (command === 'status') sendJson(response, Number(argument), { error: 'Simulated provider error' });
  else if (command === 'body') response.end(argument);
  else sendJson(response, 200, { text: command === 'text' ? argument : FAKE_TRANSCRIPT });
}

/**
 * Starts a fake speech provider on the loopback interface. The audio bytes select the
 * reply: `status:<code>`, `text:<transcript>`, `body:<raw body>`, `hang:` (no reply) or `reset:`
 * (dropped connection). Any other audio gets `FAKE_TRANSCRIPT`.
 */
export async function startSpeechProviderServer({
  port,
  onRequest,
}: SpeechProviderOptions): Promise<SpeechProviderServer> {
  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== SPEECH_API_PATH) {
      sendJson(response, 404, { error: 'Not found' });
    } else if (request.headers.authorization !== `Bearer ${FAKE_SPEECH_API_KEY}`) {
      sendJson(response, 401, { error: 'Invalid API key' });
    } else {
      parseSpeechRequest(request).then(
        (speechRequest) => {
          onRequest?.(speechRequest);
          sendReply(response, speechRequest.audio);
        },
        (error: unknown) => sendJson(response, 400, { error: String(error) }),
      );
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port: getListeningPort(server),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
