import type { domain as frenchStrings } from '../fr/domain';

export const domain: typeof frenchStrings = {
  scopeConditions: {
    nurse_authorised: 'My authorisation is valid',
    deceased_adult: 'The person is an adult',
    private_location: 'The place of death is closed to the public',
    non_violent_death: 'The death appears non-violent',
    no_suspicious_circumstances: 'The circumstances appear unsuspicious',
  },
  outcomes: { certified: 'Certified', doctor_called: 'Referred to a doctor', refused: 'Refusal' },
  observations: {
    no_pulse: 'No pulse or heartbeat',
    no_breathing: 'No breathing',
    no_response: 'No response',
    no_reflexes: 'No reflexes',
    no_muscle_tone: 'No muscle tone',
    fixed_dilated_pupils: 'Fixed dilated pupils',
    cooling: 'Cooling',
    rigidity: 'Rigidity',
    lividity: 'Lividity',
    green_abdominal_patch: 'Green abdominal patch',
    examined_for_injuries: 'Body examined for injuries',
  },
  callerRoles: { family: 'Family', samu: 'SAMU', care_home: 'Care home', other: 'Other' },
  locationTypes: {
    home: 'Home',
    care_home: 'Care home',
    public_hospital: 'Public hospital',
    private_hospital: 'Private hospital',
    other: 'Other place',
  },
  datingChoices: { recent: 'Recent death', older: 'Older death', unknown: 'Dating unknown' },
  deathTimePrecisions: { actual: 'Actual', estimated: 'Estimated', unknown: 'Unknown' },
  callRecipients: {
    attending_doctor: 'Attending doctor',
    other_doctor: 'Another doctor',
    samu: 'SAMU (15)',
    police: 'Police (17)',
  },
  notifiedParties: {
    attending_doctor: 'Attending doctor',
    coordinating_doctor: 'Coordinating doctor',
    facility_director: 'Facility director',
  },
  funeralContactRoles: {
    family: 'The family',
    facility: 'The facility',
    nurse: 'Myself',
    none: 'Nobody yet',
  },
  declarationModes: { electronic: 'Electronic', paper: 'Paper' },
  sexes: { F: 'Female', M: 'Male' },
};
