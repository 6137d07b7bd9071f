import type { verification as frenchStrings } from '../fr/verification';

export const verification: typeof frenchStrings = {
  brand: 'Égard',
  pageName: 'Verification page',
  privacyNote: 'This page shows no medical data.',
  languageName: 'English',
  retry: 'Check again',
  backToSeal: 'Back to the seal',
  screens: {
    valid: {
      title: 'Seal valid',
      explanation: 'This dossier has not changed since it was sealed.',
      advice: 'Compare the date below with the one on the document that you were shown.',
    },
    altered: {
      title: 'Seal altered',
      explanation: 'The stored dossier no longer matches this QR code.',
      advice: 'Do not rely on this document, and contact the nurse who signed it.',
    },
    pending: {
      title: 'Seal pending publication',
      explanation:
        'The authenticity of this document is not confirmed. No seal is published for this code: the phone that issued it may be offline, or the code may not exist.',
      advice: 'Try again later. If nothing changes, contact the nurse who signed it.',
    },
    superseded: {
      title: 'Dossier superseded',
      explanation: 'A correction cancels and replaces this dossier.',
      advice: 'Stop using this document, and ask the nurse who signed it for the correction.',
    },
    malformed_link: {
      title: 'Incorrect link',
      explanation: 'This address does not hold a complete verification code.',
      advice: 'Scan the QR code again, or type the whole address with its capital letters.',
    },
    unavailable: {
      title: 'Verification unavailable',
      explanation: 'The service is not responding at the moment. This says nothing about the document.',
      advice: 'Try again in a few minutes.',
    },
    match: {
      title: 'The attestation matches',
      explanation: 'This surname and this birth date are those of the sealed dossier.',
      advice: 'Make sure that your document bears the title below.',
    },
    no_match: {
      title: 'No match',
      explanation: 'This QR code does not belong to an attestation with this surname and this birth date.',
      advice:
        'Check what you typed. If it is correct, do not rely on this document, and contact the nurse who signed it.',
    },
    rate_limited: {
      title: 'Too many attempts',
      explanation: 'To protect families, attempts are limited. What you typed was not compared.',
      advice: 'Try again later, in an hour at most.',
    },
    invalid_input: {
      title: 'Check what you typed',
      explanation: 'Nothing has been compared yet.',
      advice: 'Correct the marked field, then check again.',
    },
  },
  facts: {
    sealedAt: 'Sealed on',
    fingerprint: 'Fingerprint',
    fingerprintMatches: 'Matches',
    fingerprintDiffers: 'Differs',
    surnameInitial: 'Signer’s initial',
    documentTitle: 'Document',
  },
  form: {
    heading: 'Is the attestation in front of you?',
    open: 'Check this paper',
    surname: 'Surname at birth',
    surnameHint: 'The deceased’s “Nom de naissance”, without first names.',
    surnameRequired: 'Type the surname that the attestation shows.',
    birthDate: 'Birth date',
    birthDateHint: 'As on the attestation: DD/MM/YYYY.',
    submit: 'Check the attestation',
    scopeNote:
      'Only the surname and the birth date are compared with the dossier. Nothing else on the document is checked.',
  },
};
