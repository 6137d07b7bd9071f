import { sha256 } from 'js-sha256';

import { encodeBase64 } from '../encoding/bytes';

const VERIFY_TOKEN_LENGTH = 22;

/** Returns the hexadecimal SHA-256 of the UTF-8 bytes of `sealedContent`. */
export function computeFingerprint(sealedContent: string): string {
  return sha256.hex(sealedContent);
}

/** Derives the token of the QR code, which binds the content to its sealing time. */
export function computeVerifyToken(fingerprint: string, sealedAt: string): string {
  const digest = new Uint8Array(sha256.array(`egard-seal-v1\n${fingerprint}\n${sealedAt}`));
  const base64Url = encodeBase64(digest).replaceAll('+', '-').replaceAll('/', '_');
  return base64Url.slice(0, VERIFY_TOKEN_LENGTH);
}

export function buildVerificationUrl(verificationBaseUrl: string, verifyToken: string): string {
  return `${verificationBaseUrl}/v/${verifyToken}`;
}
