import { LIGHT_COLORS } from '../../../components/theme/tokens';
import type { Printer } from '../../services/device/types';
import { FACTS_LAYOUT } from './fitFacts';

export type AttestationFonts = Awaited<ReturnType<Printer['loadFonts']>>;

const {
  text: TEXT_COLOR,
  muted: MUTED_COLOR,
  primary: PRIMARY_COLOR,
  seal: SEAL_COLOR,
  divider: DIVIDER_COLOR,
} = LIGHT_COLORS;

function buildFontFace(family: string, weight: number, base64Font: string): string {
  const source = `url(data:font/ttf;base64,${base64Font}) format('truetype')`;
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: ${source}; }`;
}

/**
 * The page has a fixed width and draws its own margins: WebKit ignores `@page` margins and scales
 * the content to the paper's width. It is 12 pt shorter than A4, so that rounding adds no page.
 */
export function buildAttestationStyle(fonts: AttestationFonts): string {
  const { widthPt, fontSizePt, lineHeightPt, rowPaddingPt, rowBorderPt } = FACTS_LAYOUT;
  const { headingHeightPt, labelWidthPt, callWidthPt } = FACTS_LAYOUT;
  return `
${buildFontFace('AttestationSerif', 600, fonts.serif)}
${buildFontFace('AttestationSans', 400, fonts.sansRegular)}
${buildFontFace('AttestationSans', 600, fonts.sansSemiBold)}
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  width: 595pt; height: 830pt; padding: 38pt 50pt 24pt; overflow: hidden;
  display: flex; flex-direction: column;
  color: ${TEXT_COLOR}; font: 400 ${fontSizePt}pt/1.35 AttestationSans, AttestationSerif, sans-serif;
  font-variant-ligatures: none;
}
body > * { flex: none; width: ${widthPt}pt; }
strong { font-weight: 600; }
h1, h2, .brand, .name { font-family: AttestationSerif, serif; font-weight: 600; }
h1 { margin-top: 12pt; font-size: 25pt; line-height: 1.2; }
h2 { color: ${PRIMARY_COLOR}; font-size: 12pt; }
.muted { color: ${MUTED_COLOR}; font-size: 9.5pt; }
header { display: flex; justify-content: space-between; align-items: baseline; }
.brand { color: ${PRIMARY_COLOR}; font-size: 14pt; }
.legal-notice { margin-top: 3pt; white-space: pre-line; }
.correction, .prosthesis { margin-top: 8pt; padding-left: 8pt; border-left: 2pt solid ${SEAL_COLOR}; }
.correction { font-size: 9.5pt; }

.scaled { overflow: hidden; contain: strict; }
.scaled > div { transform-origin: 0 0; }
.facts { line-height: ${lineHeightPt}pt; }
.heading { display: flex; align-items: flex-end; height: ${headingHeightPt}pt; padding-bottom: 4pt; }
.row, .calls { display: flex; padding: ${rowPaddingPt}pt 0; border-top: ${rowBorderPt}pt solid ${DIVIDER_COLOR}; }
.row dt { flex: none; width: ${labelWidthPt}pt; color: ${MUTED_COLOR}; }
.row dd { flex: 1; min-width: 0; overflow-wrap: break-word; }
.calls { flex-wrap: wrap; list-style: none; }
.calls li { width: ${callWidthPt}pt; white-space: nowrap; }

.statements { margin-top: 14pt; }
.statements ul { margin-top: 3pt; padding-left: 12pt; }
.statements li { margin-top: 2pt; }

.signature {
  display: flex; justify-content: space-between; align-items: center;
  margin-top: auto; padding: 10pt 14pt; border: 0.75pt solid ${SEAL_COLOR}; border-radius: 8pt;
}
.signature h2 { color: ${SEAL_COLOR}; }
.signature .muted { margin-top: 4pt; }
.signature svg { flex: none; width: 171pt; height: 76pt; fill: ${PRIMARY_COLOR}; }
.fingerprint { color: ${SEAL_COLOR}; font-size: 9.5pt; font-weight: 600; font-variant-numeric: tabular-nums; white-space: pre-line; }

footer { display: flex; align-items: center; margin-top: 12pt; }
footer svg { flex: none; width: 76pt; height: 76pt; margin: 0 16pt 0 1pt; }
.address { margin-top: 3pt; font-weight: 600; word-break: break-all; }
`;
}
