import { execFileSync } from 'node:child_process';

import decodeQr from 'jsqr';
import { PNG } from 'pngjs';

const RESOLUTION_DPI = 150;

export interface PdfContent {
  /** In reading order, with every run of white space as one space. */
  text: string;
  pageCount: number;
  /** In points, rounded. */
  pageSize: { width: number; height: number };
  /** Decoded from the pixels of the first page, as a scanner would. */
  qrContent: string | null;
}

function runPoppler(command: string, args: string[], pdf: Uint8Array): Buffer {
  return execFileSync(command, args, { input: pdf, maxBuffer: Infinity });
}

/** Returns the first page as a PNG. */
export function rasterizePdf(pdf: Uint8Array): Buffer {
  return runPoppler('pdftoppm', ['-png', '-singlefile', '-r', String(RESOLUTION_DPI), '-'], pdf);
}

export async function readPdf(pdf: Uint8Array): Promise<PdfContent> {
  const info = runPoppler('pdfinfo', ['-'], pdf).toString();
  const [, width, height] = /^Page size:\s+([\d.]+) x ([\d.]+)/m.exec(info) ?? [];
  const image = PNG.sync.read(rasterizePdf(pdf));
  return {
    text: runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().replace(/\s+/g, ' ').trim(),
    pageCount: Number(/^Pages:\s+(\d+)/m.exec(info)?.[1]),
    pageSize: { width: Math.round(Number(width)), height: Math.round(Number(height)) },
    qrContent: decodeQr(new Uint8ClampedArray(image.data), image.width, image.height)?.data ?? null,
  };
}
