/** Writes assets/communes.json. Run `npm run generate-communes` after updating the source package. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type CommuneAsset, serializeCommune } from '../src/utils/commune/communeIndex';

interface SourceCommune {
  nom: string;
  type: string;
  departement: string;
  population?: number;
  codesPostaux?: string[];
}

const communes: SourceCommune[] = require('@etalab/decoupage-administratif/data/communes.json');
const departments: {
  code: string;
  nom: string;
}[] = require('@etalab/decoupage-administratif/data/departements.json');
const { version }: { version: string } = require('@etalab/decoupage-administratif/package.json');

const asset: CommuneAsset = {
  source: `INSEE and La Poste, through @etalab/decoupage-administratif ${version}. Licence Ouverte.`,
  departmentNames: Object.fromEntries(departments.map(({ code, nom }) => [code, nom])),
  lines: communes
    .filter(({ type }) => type === 'commune-actuelle')
    .sort((first, second) => (second.population ?? 0) - (first.population ?? 0))
    .map(({ nom, departement, codesPostaux = [] }) =>
      serializeCommune({
        name: nom,
        departmentCode: departement,
        postcodes: [...new Set(codesPostaux)].sort(),
      }),
    ),
};

writeFileSync(join(__dirname, '../assets/communes.json'), `${JSON.stringify(asset, null, 1)}\n`);
