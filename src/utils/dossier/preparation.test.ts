import { buildCertifiedDraft, buildDeceased, buildDraft } from '../../../test/builders/dossiers';
import { EMPTY_CITY } from './createDraft';
import { confirmCallTime, restoreCallTime, setCallTime, updatePlaceOfDeath } from './preparation';

const NOW = '2027-01-10T03:30:00+01:00';
const TYPED_TIME = '2027-01-09T23:50:00+01:00';
const MURAT = { name: 'Murat', postcode: '15300', isListed: true };

describe('call time', () => {
  test('is confirmed once typed', () => {
    expect(setCallTime(buildDraft(), TYPED_TIME, NOW)).toMatchObject({
      callTime: TYPED_TIME,
      callTimeConfirmed: true,
    });
  });

  test('loses its value and its confirmation when its text is invalid', () => {
    const dossier = setCallTime(confirmCallTime(buildDraft(), NOW), null, NOW);

    expect(dossier).toMatchObject({ callTime: null, callTimeConfirmed: false });
  });

  test('keeps no trace of a cancelled edit', () => {
    const dossier = buildDraft();
    const editedDossier = setCallTime(dossier, TYPED_TIME, NOW);

    expect(restoreCallTime(editedDossier, { callTime: dossier.callTime, callTimeConfirmed: false })).toEqual(
      dossier,
    );
  });

  test('is confirmed when the prefill is submitted unchanged', () => {
    const dossier = buildDraft();

    expect(setCallTime(dossier, dossier.callTime, NOW).callTimeConfirmed).toBe(true);
  });

  test('records one event for a run of keystrokes', () => {
    const dossier = [TYPED_TIME, null, TYPED_TIME].reduce(
      (result, time) => setCallTime(result, time, NOW),
      buildDraft(),
    );

    expect(dossier.events.map((event) => event.eventType)).toEqual(['created', 'call_time_confirmed']);
  });
});

describe('home address', () => {
  const place = { address: '3 rue du Bon Secours', deathCity: MURAT };

  test('is prefilled, unconfirmed, for a death at home', () => {
    expect(updatePlaceOfDeath(buildDraft(), { ...place, locationType: 'home' }).deceased).toMatchObject({
      homeAddress: place.address,
      homeCity: MURAT,
      homeAddressConfirmed: false,
    });
  });

  test('is not prefilled for a death in a care home', () => {
    expect(
      updatePlaceOfDeath(buildDraft(), { ...place, locationType: 'care_home' }).deceased.homeAddress,
    ).toBe('');
  });

  test('is cleared when the death is no longer at home, even after its confirmation', () => {
    expect(updatePlaceOfDeath(buildCertifiedDraft(), { locationType: 'other' }).deceased).toMatchObject({
      homeAddress: '',
      homeCity: EMPTY_CITY,
      homeAddressConfirmed: false,
    });
  });

  test('follows a corrected address of death and needs a new confirmation', () => {
    expect(updatePlaceOfDeath(buildCertifiedDraft(), { address: '14 rue des Lacs' }).deceased).toMatchObject({
      homeAddress: '14 rue des Lacs',
      homeAddressConfirmed: false,
    });
  });

  test('stays confirmed when the same place type is tapped again', () => {
    expect(updatePlaceOfDeath(buildCertifiedDraft(), { locationType: 'home' }).deceased).toEqual(
      buildDeceased(),
    );
  });

  test('is left alone when the nurse typed her own', () => {
    const deceased = buildDeceased({ homeAddress: '1 place d’Armes' });

    expect(updatePlaceOfDeath(buildCertifiedDraft({ deceased }), { locationType: 'other' }).deceased).toEqual(
      deceased,
    );
  });
});

test('removes the handovers of a facility when the place becomes a home', () => {
  const dossier = buildCertifiedDraft({
    locationType: 'care_home',
    notifiedParties: ['attending_doctor', 'coordinating_doctor', 'facility_director'],
    funeralContactRole: 'facility',
  });

  expect(updatePlaceOfDeath(dossier, { locationType: 'home' })).toMatchObject({
    notifiedParties: ['attending_doctor'],
    funeralContactRole: null,
  });
});
