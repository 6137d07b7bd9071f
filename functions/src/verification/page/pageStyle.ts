import { createHash } from 'node:crypto';

import {
  type Colors,
  DARK_COLORS,
  FONTS,
  LIGHT_COLORS,
  RADIUS,
  SEAL_MARK,
  SIZES,
  SPACING,
  TEXT_STYLES,
  type TextVariant,
} from '../../../../components/theme/tokens';
import type { Html } from '../../../../src/utils/encoding/html';
import { FONT_FILES } from './fontFiles';

const ROOT_FONT_SIZE_PX = 16;

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');
}

/** Sizes are in rem, so that the page follows the text size of the browser. */
function declareFont(variant: TextVariant): string {
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  const weight = fontFamily === FONTS.regular ? 400 : 600;
  const fallback = fontFamily === FONTS.serif ? 'serif' : 'sans-serif';
  const size = `${fontSize / ROOT_FONT_SIZE_PX}rem/${lineHeight / ROOT_FONT_SIZE_PX}rem`;
  return `font: ${weight} ${size} ${fontFamily}, ${fallback};`;
}

const fontFaces = FONT_FILES.map(
  ({ family, weight, urlPath }) =>
    `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${urlPath}); }`,
);
const { xs, sm, md, lg, gutter, xl, xxl } = SPACING;

const STYLESHEET = `
${fontFaces.join('\n')}
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
body { display: flex; flex-direction: column; min-height: 100dvh; max-width: 37rem; margin: 0 auto;
  padding: ${md}px ${gutter}px; background: var(--page); color: var(--text); overflow-wrap: break-word;
  ${declareFont('body')} }
header, footer { display: flex; align-items: center; justify-content: space-between; gap: ${lg}px;
  min-height: ${SIZES.touchTarget}px; }
footer { margin-top: auto; padding-top: ${lg}px; }
footer a { display: flex; align-items: center; min-height: ${SIZES.touchTarget}px; color: var(--primary);
  text-underline-offset: ${xs}px; ${declareFont('secondaryStrong')} }
main { display: flex; flex-direction: column; gap: ${md}px; padding-top: ${gutter}px; }
p, summary { text-wrap: pretty; }
h1 { text-wrap: balance; ${declareFont('title')} }
h2 { margin-top: ${md}px; color: var(--muted); ${declareFont('secondaryStrong')} }
.brand { color: var(--primary); ${declareFont('section')} }
.advice { margin-bottom: ${xs}px; ${declareFont('bodyStrong')} }
.note, dt { color: var(--muted); ${declareFont('secondary')} }

svg { flex: none; fill: none; stroke: currentColor; }
path { stroke-linecap: round; stroke-linejoin: round; }
.mark { width: ${SEAL_MARK.size}px; height: ${SEAL_MARK.size}px; }
.icon { width: 24px; height: 24px; }
.success { color: var(--success); }
.warning { color: var(--warning); }
.danger { color: var(--danger); }
.muted, .chevron { color: var(--muted); }
.document { color: var(--primary); }

.card { border: 1px solid var(--divider); border-radius: ${RADIUS}px; background: var(--surface); }
dl > div { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
  gap: 0 ${lg}px; min-height: ${SIZES.button}px; padding: ${md}px ${lg}px; }
dl > div + div, details form { border-top: 1px solid var(--divider); }
dd { ${declareFont('bodyStrong')} }
.stacked dd { width: 100%; margin-top: ${xs}px; ${declareFont('section')} }
summary { display: flex; align-items: center; gap: ${md}px; min-height: ${SIZES.row}px;
  padding: ${md}px ${lg}px; border-radius: ${RADIUS - 1}px; list-style: none; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary span { flex: 1; }
[open] summary { border-radius: ${RADIUS - 1}px ${RADIUS - 1}px 0 0; }
[open] .chevron { transform: rotate(90deg); }

form { display: grid; gap: ${lg}px; padding: ${lg}px; }
.field { display: grid; gap: ${sm}px; }
label { ${declareFont('secondaryStrong')} }
input { width: 100%; min-height: ${SIZES.button}px; padding: 0 ${lg}px; border: 1px solid var(--outline);
  border-radius: ${RADIUS}px; background: var(--surface); color: inherit; font: inherit; }
input[aria-invalid='true'] { border: 2px solid var(--danger); }
.field-error { display: flex; gap: ${sm}px; color: var(--danger); ${declareFont('secondaryStrong')} }
.field-error .icon { width: 20px; height: 20px; }
.button { display: grid; place-items: center; min-height: ${SIZES.button}px; padding: ${sm}px ${lg}px;
  border: 1px solid var(--outline); border-radius: ${RADIUS}px; background: var(--surface);
  color: var(--primary); text-decoration: none; cursor: pointer; ${declareFont('bodyStrong')} }
.button:active, summary:active { background: var(--selected); }
.button.primary { border-color: var(--primary); background: var(--primary); color: var(--onPrimary); }
.button.primary:active { opacity: 0.85; }

@media (min-width: 40rem) {
  body { padding-block: ${xxl}px; }
  main { gap: ${lg}px; padding-top: ${xxl}px; }
  footer { margin-top: ${xl}px; padding-top: ${sm}px; border-top: 1px solid var(--divider); }
  h1 { ${declareFont('display')} }
}
`;

/** The Content-Security-Policy allows this one stylesheet, by its hash. */
export const STYLE_HASH = createHash('sha256').update(STYLESHEET).digest('base64');
export const STYLE_ELEMENT: Html = { markup: `<style>${STYLESHEET}</style>` };
