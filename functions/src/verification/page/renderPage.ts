import { DARK_COLORS, LIGHT_COLORS } from '../../../../components/theme/tokens';
import { html } from '../../../../src/utils/encoding/html';
import type { Language } from '../../../../src/utils/server/contracts';
import type { LookupResult } from '../lookupResult';
import { renderStatusMark } from './icons';
import { PAGE_STRINGS } from './pageStrings';
import { STYLE_ELEMENT } from './pageStyle';
import { renderDetails } from './renderDetails';

/** Returns a complete document that needs no script. `verifyToken` is null for a malformed link. */
export function renderPage(result: LookupResult, verifyToken: string | null, language: Language): string {
  const strings = PAGE_STRINGS[language];
  const { title, explanation, advice } = strings.screens[result.status];
  const otherLanguage = language === 'fr' ? 'en' : 'fr';
  const sealPath = verifyToken === null ? '/' : `/v/${verifyToken}`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no, date=no" />
        <meta name="theme-color" media="(prefers-color-scheme: light)" content="${LIGHT_COLORS.page}" />
        <meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_COLORS.page}" />
        <title>${title} · ${strings.brand}</title>
        <link rel="icon" href="/favicon.svg" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <span class="brand">${strings.brand}</span>
          <span class="note">${strings.pageName}</span>
        </header>
        <main>
          ${renderStatusMark(result.status)}
          <h1>${title}</h1>
          <p>${explanation}</p>
          <p class="advice">${advice}</p>
          ${renderDetails(result, sealPath, language)}
        </main>
        <footer>
          <p class="note">${strings.privacyNote}</p>
          <a href="${sealPath}?lang=${otherLanguage}" lang="${otherLanguage}" hreflang="${otherLanguage}">
            ${PAGE_STRINGS[otherLanguage].languageName}
          </a>
        </footer>
      </body>
    </html>`.markup;
}
