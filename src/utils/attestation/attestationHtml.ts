import { attestation } from '../../locales/fr/attestation';
import { type Html, html } from '../encoding/html';
import { formatTimestamp } from '../format/timestamp';
import type { AttestationValues } from '../seal/v1/attestationValues';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../seal/v1/signer';
import { buildSignaturePath } from '../signature/signaturePath';
import { type FactRow, formatAttestationFacts, formatOptionalTimestamp } from './attestationFacts';
import { type AttestationFonts, buildAttestationStyle } from './attestationStyle';
import { FACTS_LAYOUT, fitFacts } from './fitFacts';
import { formatFingerprint } from './formatFingerprint';
import { renderQrCodeSvg } from './qrCodeSvg';

function renderCorrection({ supersededToken, supersededSealedAt }: AttestationValues): Html | null {
  if (supersededToken === null) return null;
  const { title, describe } = attestation.correction;
  const description = describe(formatOptionalTimestamp(supersededSealedAt), supersededToken);
  return html`<p class="correction"><strong>${title}</strong> ${description}</p>`;
}

function renderHeading(heading: string): Html {
  return html`<div class="heading"><h2>${heading}</h2></div>`;
}

function renderRow({ label, value, isName }: FactRow): Html {
  return html`<div class="row">
    <dt>${label}</dt>
    <dd class="${isName ? 'name' : ''}">${value}</dd>
  </div>`;
}

function renderList(className: string, items: string[]): Html {
  return html`<ul class="${className}">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function renderFacts(values: AttestationValues): Html {
  const facts = formatAttestationFacts(values);
  const { nurseRows, deceasedRows, calls } = facts;
  const section = html`<section class="facts">
    ${renderHeading(attestation.nurse.heading)}
    <dl>${nurseRows.map(renderRow)}</dl>
    ${renderHeading(attestation.deceased.heading)}
    <dl>${deceasedRows.map(renderRow)}</dl>
    ${calls.length > 0 ? [renderHeading(attestation.calls.heading), renderList('calls', calls)] : null}
  </section>`;
  const { scale, heightPt } = fitFacts(facts);
  if (scale === 1) return section;
  return html`<div class="scaled" style="height: ${heightPt}pt">
    <div style="width: ${FACTS_LAYOUT.widthPt / scale}pt; transform: scale(${scale})">${section}</div>
  </div>`;
}

function listStatements(values: AttestationValues): string[] {
  const { statements } = attestation;
  const examination = statements.describeExamination(formatOptionalTimestamp(values.examinedAt));
  if (values.outcome === 'doctor_called') return [examination, statements.doctorCall];
  const certificate = statements.describeCertificate(
    values.certDeclMode === null ? attestation.notRecorded : statements.declarationModes[values.certDeclMode],
    formatOptionalTimestamp(values.certDeclAt),
  );
  return [examination, certificate, statements.naturalCause];
}

function renderStatements(values: AttestationValues): Html {
  const prosthesisNotice = html`<p class="prosthesis"><strong>${attestation.prosthesisRemoval}</strong></p>`;
  const needsProsthesisNotice = values.outcome === 'certified' || values.batteryProsthesis !== false;
  return html`<section class="statements">
    <h2>${attestation.statements.heading}</h2>
    ${renderList('', listStatements(values))} ${needsProsthesisNotice ? prosthesisNotice : null}
  </section>`;
}

function renderSignature({ nurse, sealedAt, fingerprint }: AttestationValues): Html {
  const labels = attestation.signature;
  const fingerprintLines = [fingerprint.slice(0, 32), fingerprint.slice(32)].map(formatFingerprint);
  return html`<section class="signature">
    <div>
      <h2>${labels.heading}</h2>
      <p>${labels.describeTime(formatTimestamp(sealedAt))}</p>
      <p class="muted">${labels.fingerprint}</p>
      <p class="fingerprint">${fingerprintLines.join('\n')}</p>
    </div>
    <svg role="img" aria-label="${labels.drawing}" viewBox="0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}">
      <path d="${buildSignaturePath(nurse.signatureStrokes)}" />
    </svg>
  </section>`;
}

function renderVerification(verificationUrl: string): Html {
  const labels = attestation.verification;
  return html`<footer>
    ${renderQrCodeSvg(verificationUrl, labels.qrCode)}
    <div>
      <h2>${labels.heading}</h2>
      <p class="muted">${labels.instructions}</p>
      <p class="address">${verificationUrl}</p>
    </div>
  </footer>`;
}

/** Builds the one-page document that the printer turns into a PDF. It has no script and loads nothing. */
export function buildAttestationHtml(
  values: AttestationValues,
  verificationUrl: string,
  fonts: AttestationFonts,
): string {
  const title = attestation.titles[values.outcome];
  const styleElement: Html = { markup: `<style>${buildAttestationStyle(fonts)}</style>` };
  return html`<!doctype html>
    <html lang="fr">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <header>
          <p class="brand">${attestation.brand}</p>
          <p class="muted">${attestation.reference} ${values.verifyToken}</p>
        </header>
        <h1>${title}</h1>
        <p class="legal-notice muted">${attestation.legalNotices[values.outcome]}</p>
        ${renderCorrection(values)} ${renderFacts(values)} ${renderStatements(values)}
        ${renderSignature(values)} ${renderVerification(verificationUrl)}
      </body>
    </html>`.markup;
}
