import type { HttpsFunction, Request } from 'firebase-functions/https';

import type { Language } from '../../../src/utils/server/contracts';
import type { LookupResult } from './lookupResult';
import { STYLE_HASH } from './page/pageStyle';
import { renderPage } from './page/renderPage';

export type HttpResponse = Parameters<HttpsFunction>[1];

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${STYLE_HASH}'`,
    "font-src 'self'",
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const ERROR_STATUS_CODES: Partial<Record<LookupResult['status'], number>> = {
  invalid_input: 400,
  malformed_link: 404,
  rate_limited: 429,
  unavailable: 503,
};

function selectLanguage(request: Request): Language {
  const requestedLanguage = request.query.lang ?? request.acceptsLanguages('fr', 'en');
  return requestedLanguage === 'en' ? 'en' : 'fr';
}

export function sendPage(
  request: Request,
  response: HttpResponse,
  verifyToken: string | null,
  result: LookupResult,
): void {
  const page = renderPage(result, verifyToken, selectLanguage(request));
  response
    .status(ERROR_STATUS_CODES[result.status] ?? 200)
    .set(HEADERS)
    .type('html')
    .send(page);
}

/** An error has no `status` key, so that no client can take it for the status of a seal. */
export function sendJson(response: HttpResponse, result: LookupResult): void {
  const errorStatusCode = ERROR_STATUS_CODES[result.status];
  response
    .status(errorStatusCode ?? 200)
    .set(HEADERS)
    .json(errorStatusCode === undefined ? result : { error: result.status });
}
