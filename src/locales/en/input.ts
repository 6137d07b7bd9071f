import type { input as frenchStrings } from '../fr/input';

export const input: typeof frenchStrings = {
  date: {
    invalidFormat: 'Date not recognised. Enter the day, month and year: DD/MM/YYYY.',
    twoDigitYear: 'Enter all 4 digits of the year.',
    impossible: 'This date does not exist. Check the day and the month.',
    future: 'This date is in the future.',
    tooOld: 'This date is too long ago. Check the year.',
  },
  time: {
    invalidFormat: 'Time not recognised. Enter, for example, 0241 or 2:41.',
    oneDigitMinute: 'Enter 2 digits for the minutes, for example 2:07.',
    impossible: 'This time does not exist. Times run from 00:00 to 23:59.',
  },
  dateTime: {
    date: 'Date',
    time: 'Time',
    datePlaceholder: 'DD/MM/YYYY',
    timePlaceholder: 'HH:MM',
    day: 'Day',
    today: 'Today',
    yesterday: 'Yesterday',
    prefilledLabel: '{{label}} (prefilled)',
    done: 'Done',
    incompleteDate: 'Enter the day, the month and the year.',
    future: 'This time is still to come. If it was before midnight, choose “Yesterday”.',
    skippedHour: 'This time did not exist: the clocks went forward by one hour that night.',
    repeatedHour: 'This time occurred twice because the clocks went back. Which one was it?',
    firstOccurrence: 'Summer time (the first)',
    secondOccurrence: 'Winter time (the second)',
  },
  commune: {
    placeholder: 'Name or postcode',
    severalPostcodes: 'several postcodes',
    keepText: 'Keep “{{text}}”',
    keepTextHint: 'A city abroad or a former commune',
    notListed: 'Not from the official list of communes.',
    nameMissing: 'Choose a commune or enter its name.',
    postcodeOf: 'Postcode of {{name}}',
  },
  rpps: {
    invalidCharacter: 'The registry number contains digits only.',
    invalidLength: 'The registry number has 11 digits.',
    checkDigitWarning: 'This number may contain a typing mistake. Compare it with your CPS card.',
  },
  socialSecurityNumber: {
    invalidLength: 'The number has 13 characters, or 15 with its key.',
    invalidFormat: 'The number starts with 1, 2, 3, 4, 7 or 8 and contains digits only, except 2A or 2B.',
    wrongKey: 'The key does not match the number. Check each digit.',
  },
};
