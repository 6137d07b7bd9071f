import type { common as frenchStrings } from '../fr/common';

export const common: typeof frenchStrings = {
  appName: 'Égard',
  yes: 'Yes',
  no: 'No',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  confirm: 'Confirm',
  nextField: 'Next',
  endInput: 'Done',
  save: 'Save',
  edit: 'Change',
  retry: 'Try again',
  loading: 'Loading…',
  openSettings: 'Open settings',
  notRecorded: 'not recorded',
  textTooLong:
    'This text is limited to {{maxLength, grouped}} characters. The addition was refused; the rest is kept.',
};
