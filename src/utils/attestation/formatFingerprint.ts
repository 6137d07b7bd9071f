/** Groups a hexadecimal fingerprint by four capitals, so that two copies can be compared by eye. */
export function formatFingerprint(fingerprint: string): string {
  return fingerprint.toUpperCase().replace(/.{4}(?=.)/g, '$& ');
}
