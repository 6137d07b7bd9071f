import type { Services } from '../../services/types';
import { buildAttestationHtml } from '../../utils/attestation/attestationHtml';
import { buildVerificationUrl } from '../../utils/seal/fingerprint';
import type { Seal } from '../../utils/seal/seal';
import { selectAttestationValues } from '../../utils/seal/v1/attestationValues';
import type { SealContent } from '../../utils/seal/v1/content';
import type { AccountActions } from '../account/accountState';

/**
 * Returns the stored PDF of a verified seal, after rendering and storing it when it is missing.
 * Returns null for a refusal.
 */
export async function getAttestationPdf(
  { printer, config }: Pick<Services, 'printer' | 'config'>,
  actions: Pick<AccountActions, 'readEncryptedFile' | 'writeEncryptedFile'>,
  seal: Seal,
  content: SealContent,
): Promise<Uint8Array | null> {
  const values = selectAttestationValues(content, seal);
  if (values === null) return null;
  const storedPdf = await actions.readEncryptedFile('attestation', content.dossierId);
  if (storedPdf !== null) return storedPdf;

  const verificationUrl = buildVerificationUrl(config.verificationBaseUrl, seal.verifyToken);
  const fonts = await printer.loadFonts();
  const pdf = await printer.printToPdf(buildAttestationHtml(values, verificationUrl, fonts));
  await actions.writeEncryptedFile('attestation', content.dossierId, pdf);
  return pdf;
}
