import { z } from 'zod';

import { buildNameKey } from '../../../src/utils/format/normalizeText';
import { MAX_TEXT_LENGTH } from '../../../src/utils/limits';
import { parsePastDate } from '../../../src/utils/parse/calendarDate';
import type { ParseResult } from '../../../src/utils/parse/parseResult';
import type { Deceased } from '../../../src/utils/seal/v1/dossier';

/** What the visitor typed from the paper, with its parsed values. */
export interface IdentityForm {
  surnameText: string;
  birthDateText: string;
  /** Empty when `surnameText` holds no letter or digit. */
  surnameKey: string;
  birthDate: ParseResult<string>;
}

const fieldSchema = z.string().max(MAX_TEXT_LENGTH).catch('');
const bodySchema = z
  .object({ surname: fieldSchema, birthDate: fieldSchema })
  .catch({ surname: '', birthDate: '' });

export function parseIdentityForm(requestBody: unknown, currentDate: string): IdentityForm {
  const { surname, birthDate } = bodySchema.parse(requestBody);
  return {
    surnameText: surname,
    birthDateText: birthDate,
    surnameKey: buildNameKey(surname),
    birthDate: parsePastDate(birthDate, currentDate),
  };
}

export function isFormComplete({ surnameKey, birthDate }: IdentityForm): boolean {
  return surnameKey !== '' && birthDate.ok;
}

/** The paper shows the birth name and the usage name, and a relative may type either. */
export function isSameIdentity({ surnameKey, birthDate }: IdentityForm, deceased: Deceased): boolean {
  const surnameKeys = [deceased.surname, deceased.usageName].map(buildNameKey).filter((key) => key !== '');
  return surnameKeys.includes(surnameKey) && birthDate.ok && birthDate.value === deceased.birthDate;
}
