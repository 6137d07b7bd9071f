import type { Deceased, DossierData, Outcome } from '../../src/utils/seal/v1/dossier';
import type { City } from '../../src/utils/seal/v1/fields';

/** A fictitious call and how it ended. */
export interface SampleCase {
  hoursAgo: number;
  /** `prepared` and `examined` remain drafts; an outcome is sealed. */
  ending: 'prepared' | 'examined' | Outcome;
  place: Pick<DossierData, 'locationType' | 'address' | 'deathCity'>;
  deceased?: Pick<Deceased, 'surname' | 'firstNames' | 'birthDate' | 'sex'>;
}

function buildPlace(address: string, name: string, postcode: string): SampleCase['place'] {
  const deathCity: City = { name, postcode, isListed: true };
  return { locationType: address.startsWith('EHPAD') ? 'care_home' : 'home', address, deathCity };
}

export const SAMPLE_CASES: SampleCase[] = [
  { hoursAgo: 0.25, ending: 'prepared', place: buildPlace('12 rue des Lacs', 'Saint-Flour', '15100') },
  { hoursAgo: 2, ending: 'examined', place: buildPlace('EHPAD, chambre 14', 'Chaudes-Aigues', '15110') },
  {
    hoursAgo: 5,
    ending: 'certified',
    place: buildPlace('3 place du Foirail', 'Murat', '15300'),
    deceased: { surname: 'Delorme', firstNames: 'Jeanne Marie', birthDate: '1934-03-04', sex: 'F' },
  },
  {
    hoursAgo: 76,
    ending: 'doctor_called',
    place: buildPlace('27 avenue de la Gare', 'Massiac', '15500'),
    deceased: { surname: 'Teissèdre', firstNames: 'Émile', birthDate: '1941-11-19', sex: 'M' },
  },
  { hoursAgo: 210, ending: 'refused', place: buildPlace('8 chemin des Sources', 'Pierrefort', '15230') },
  {
    hoursAgo: 290,
    ending: 'certified',
    place: buildPlace('EHPAD, chambre 6', 'Saint-Flour', '15100'),
    deceased: { surname: 'Le Goff', firstNames: 'Marie-Thérèse', birthDate: '1929-07-22', sex: 'F' },
  },
  {
    hoursAgo: 980,
    ending: 'certified',
    place: buildPlace('41 rue du Barry', 'Vic-sur-Cère', '15800'),
    deceased: { surname: 'Chassagne', firstNames: 'René Louis', birthDate: '1937-01-30', sex: 'M' },
  },
];
