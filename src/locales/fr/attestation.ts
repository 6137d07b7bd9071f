export const attestation = {};
