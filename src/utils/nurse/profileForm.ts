import type { LocaleKey } from '../../locales/createI18n';
import { EMPTY_CITY } from '../dossier/createDraft';
import { parseRpps } from '../parse/rpps';
import type { ParseResult } from '../parse/parseResult';
import type { City } from '../seal/v1/fields';
import { hasText } from '../seal/v1/requirements';
import type { Nurse } from './schema';

export type NurseIdentity = Pick<Nurse, 'firstName' | 'surname' | 'city' | 'rpps'>;

export interface ProfileForm {
  firstName: string;
  surname: string;
  city: City;
  rppsText: string;
}

export type ProfileErrors = Partial<Record<keyof ProfileForm, LocaleKey>>;

type ProfileValidation = { ok: true; identity: NurseIdentity } | { ok: false; errors: ProfileErrors };

export function createProfileForm(nurse: NurseIdentity | null): ProfileForm {
  return {
    firstName: nurse?.firstName ?? '',
    surname: nurse?.surname ?? '',
    city: nurse?.city ?? EMPTY_CITY,
    rppsText: nurse?.rpps ?? '',
  };
}

export function hasProfileChanged(form: ProfileForm, nurse: NurseIdentity): boolean {
  return (
    form.firstName !== nurse.firstName ||
    form.surname !== nurse.surname ||
    form.city.name !== nurse.city.name ||
    form.city.postcode !== nurse.city.postcode ||
    form.rppsText !== (nurse.rpps ?? '')
  );
}

function parseOptionalRpps(text: string): ParseResult<string | null> {
  return hasText(text) ? parseRpps(text) : { ok: true, value: null };
}

export function validateProfileForm({ firstName, surname, city, rppsText }: ProfileForm): ProfileValidation {
  const rpps = parseOptionalRpps(rppsText);
  const errors: ProfileErrors = {};
  if (!hasText(firstName)) errors.firstName = 'account.profile.firstNameRequired';
  if (!hasText(surname)) errors.surname = 'account.profile.surnameRequired';
  if (!hasText(city.name)) errors.city = 'account.profile.cityRequired';
  if (!rpps.ok) return { ok: false, errors: { ...errors, rppsText: rpps.errorKey } };
  if (Object.keys(errors).length > 0) return { ok: false, errors };
  return { ok: true, identity: { firstName, surname, city, rpps: rpps.value } };
}
