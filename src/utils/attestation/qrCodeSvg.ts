import { create as createQrCode } from 'qrcode';

import { type Html, html } from '../encoding/html';

/** Draws `url` as a vector QR code. The caller leaves the quiet zone around it. */
export function renderQrCodeSvg(url: string, label: string): Html {
  const { size, data } = createQrCode(url, { errorCorrectionLevel: 'M' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  return html`<svg role="img" aria-label="${label}" viewBox="0 0 ${size} ${size}"><path d="${path}" /></svg>`;
}
