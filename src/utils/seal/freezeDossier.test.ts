import { createHash, createHmac } from 'node:crypto';

import {
  buildCallLog,
  buildCertifiedDraft,
  buildDeceased,
  buildDeviceSecret,
  buildFrozenDossier,
  buildNurse,
} from '../../../test/builders/dossiers';
import * as limits from '../limits';
import { freezeDossier } from './freezeDossier';

const SSN = '234031501400112';

function freezeWithSsn() {
  return freezeDossier({
    dossier: buildCertifiedDraft(),
    nurse: buildNurse(),
    deviceSecret: buildDeviceSecret({ ssn: SSN }),
    nonce: new Uint8Array(32),
  });
}

test.each(['phase', 'updatedAt', 'deviceId', 'status', 'hmacKey'])('leaves %s out of the content', (key) => {
  expect(buildFrozenDossier().sealedContent).not.toContain(`"${key}"`);
});

test('covers an identifier with an HMAC under the dossier key', () => {
  const expectedHmac = createHmac('sha256', buildDeviceSecret().hmacKey).update(SSN).digest('hex');

  expect(freezeWithSsn().content.identifierHmacs).toEqual({
    ssn: expectedHmac,
    idNumber: null,
    idDocLabel: null,
  });
});

test.each([SSN, createHash('sha256').update(SSN).digest('hex')])(
  'keeps %s out of the content',
  (secretText) => {
    expect(freezeWithSsn().sealedContent).not.toContain(secretText);
  },
);

test('refuses a draft with a missing item', () => {
  expect(() => buildFrozenDossier(buildCertifiedDraft(), buildNurse({ rpps: null }))).toThrow('missing rpps');
});

test('fits a dossier filled to every limit within the size limit', () => {
  const text = '€'.repeat(limits.MAX_TEXT_LENGTH);
  const city = { name: text, postcode: text, isListed: false };
  const event = {
    eventType: 'copied_from_other_device',
    occurredAt: '2027-01-10T03:00:00+01:00',
    detail: 'no_suspicious_circumstances',
  };
  const dossier = buildCertifiedDraft({
    address: text,
    correctionReason: text,
    refusalReason: text,
    deathCity: city,
    contextText: '€'.repeat(limits.MAX_CONTEXT_LENGTH),
    callLogs: Array(limits.MAX_CALL_COUNT).fill(buildCallLog({ note: text })),
    events: Array(limits.MAX_EVENT_COUNT).fill(event),
    deceased: buildDeceased({
      surname: text,
      usageName: text,
      firstNames: text,
      homeAddress: text,
      birthCity: city,
      homeCity: city,
    }),
  });
  const signatureStrokes = Array(limits.MAX_SIGNATURE_POINT_COUNT).fill('900,400');
  const nurse = buildNurse({ surname: text, firstName: text, city, signatureStrokes });

  const { sealedContent } = buildFrozenDossier(dossier, nurse);

  expect(Buffer.byteLength(sealedContent)).toBeLessThanOrEqual(limits.MAX_SEALED_CONTENT_BYTES);
});
