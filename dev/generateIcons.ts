import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS, SEAL_MARK } from '../components/theme/tokens';
import { launchChromium } from './stack/chromium';

const ICON_SIZE = 1024;

/** `scale` is the share of the image that the mark covers. Android masks the outer third of an adaptive icon. */
const ICONS = [
  { fileName: 'icon.png', color: DARK_COLORS.seal, background: LIGHT_COLORS.primary, scale: 0.7 },
  { fileName: 'adaptive-icon.png', color: DARK_COLORS.seal, background: 'none', scale: 0.52 },
  { fileName: 'splash-icon.png', color: LIGHT_COLORS.seal, background: 'none', scale: 1 },
  { fileName: 'splash-icon-dark.png', color: DARK_COLORS.seal, background: 'none', scale: 1 },
];

function buildIconHtml({ color, background, scale }: (typeof ICONS)[number]): string {
  const { size, tickRadius, tickDashes, circleRadius, checkPath } = SEAL_MARK;
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${ICON_SIZE * scale}" viewBox="0 0 ${size} ${size}" fill="none" stroke="${color}">
      <circle cx="50%" cy="50%" r="${tickRadius}" stroke-width="3" stroke-dasharray="${tickDashes}"/>
      <circle cx="50%" cy="50%" r="${circleRadius}" stroke-width="1.75"/>
      <path d="${checkPath}" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>
    </svg></body>`;
}

/** Draws the app icon, the adaptive icon and the splash images from the seal mark into assets/. */
async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({ path: path.join(__dirname, '../assets', icon.fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
