import { useState } from 'react';

import {
  createProfileForm,
  type NurseIdentity,
  type ProfileErrors,
  type ProfileForm,
  validateProfileForm,
} from '../../utils/nurse/profileForm';

export interface ProfileFormControls {
  values: ProfileForm;
  /** Empty until the first `submit`, then follows the values. */
  errors: ProfileErrors;
  update(changes: Partial<ProfileForm>): void;
  /** Returns null and reveals `errors` when a value is invalid. */
  submit(): NurseIdentity | null;
}

export function useProfileForm(nurse: NurseIdentity | null): ProfileFormControls {
  const [values, setValues] = useState(() => createProfileForm(nurse));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validation = validateProfileForm(values);
  return {
    values,
    errors: isSubmitted && !validation.ok ? validation.errors : {},
    update: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    submit() {
      setIsSubmitted(true);
      return validation.ok ? validation.identity : null;
    },
  };
}
