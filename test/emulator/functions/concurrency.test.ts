import { adminFirestore } from '../../../dev/emulators/admin';
import { createSignedInAccount, getFunctionUrl } from '../../support/server/callFunction';
import { buildOwnSeal, callPublishSeal, fetchSealAnswer } from '../../support/server/publishSeals';

/** The emulator starts one Node process per concurrent request, which dominates these tests. */
const TEST_TIMEOUT_MS = 300_000;

test(
  'publishes and verifies 50 seals concurrently',
  async () => {
    const nurse = await createSignedInAccount();
    const seals = Array.from({ length: 50 }, () => buildOwnSeal(nurse));

    const outcomes = await Promise.all(
      seals.map(async (seal) => {
        const { result, error } = await callPublishSeal(nurse, seal);
        // Not through the Hosting emulator, whose 60 s timeout is too short to start 50 workers on two cores.
        const { status } = await fetchSealAnswer(`${getFunctionUrl('verifySeal')}/v/${seal.verifyToken}`);
        return { ...result, error, status };
      }),
    );

    expect(outcomes).toEqual(seals.map(({ verifyToken }) => ({ verifyToken, status: 'valid' })));
  },
  TEST_TIMEOUT_MS,
);

test(
  'makes one seal of concurrent identical calls',
  async () => {
    const nurse = await createSignedInAccount();
    const seal = buildOwnSeal(nurse);

    const replies = await Promise.all(Array.from({ length: 10 }, () => callPublishSeal(nurse, seal)));

    expect(replies.map(({ result }) => result)).toEqual(Array(10).fill({ verifyToken: seal.verifyToken }));
    const storedSeals = await adminFirestore.collection('seals').where('authUid', '==', nurse.authUid).get();
    expect(storedSeals.size).toBe(1);
  },
  TEST_TIMEOUT_MS,
);
