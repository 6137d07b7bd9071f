import type { capture as frenchStrings } from '../fr/capture';

export const capture: typeof frenchStrings = {
  documentTypes: {
    national_id: 'National ID card',
    passport: 'Passport',
    residence_permit: 'Residence permit',
  },
  scan: {
    header: 'ID document',
    title: 'Scan the document',
    privacy: 'It is read on this phone. The photo is not kept or sent.',
    requesting: 'Opening the camera…',
    turnTorchOn: 'Turn the torch on',
    turnTorchOff: 'Turn the torch off',
    typeInstead: 'Enter manually',
    sides: {
      oldCard: { label: 'ID card issued before 2021', side: 'The photo side' },
      recentCard: { label: 'Recent card or residence permit', side: 'The photo side, then the back' },
      passport: { label: 'Passport', side: 'The photo page' },
    },
    frontRead: 'Names read. Now show the lines with <<<, on the back of a recent card.',
    slowTitle: 'The document cannot be read yet',
    slowMessage: 'Lay it flat, without glare, with the <<< lines inside the frame.',
    usePartial: 'See what was read',
    deniedTitle: 'Camera not allowed',
    deniedMessage: 'Enter the identity manually, or allow the camera in the settings.',
    failedTitle: 'Camera unavailable',
    failedMessage: 'Your dossier is safe. Try again, or enter the identity manually.',
  },
  review: {
    title: 'Check what was read',
    subtitle: 'Compare with the document, accents included. Only the ticked lines are used.',
    fields: {
      surname: 'Birth name',
      usageName: 'Usage name',
      firstNames: 'First names',
      birthDate: 'Birth date',
      sex: 'Sex',
      birthCity: 'Birthplace',
      idDocLabel: 'Document type',
      idNumber: 'Document number',
    },
    keeps: 'Your entry is kept: {{value}}',
    replaces: 'Will replace your entry: {{value}}',
    truncated: 'The surname or the first names may be cut short. Complete them in the form.',
    birthDateUnread: 'The birth date could not be read with certainty. Enter it in the form.',
    fill: 'Fill in the form',
    keepAll: 'Keep my entries',
    rescan: 'Scan again',
  },
  dictation: {
    fieldLabel: 'Context notes',
    start: 'Dictate',
    recording: 'Recording',
    level: 'Microphone level',
    privacyHint: 'Do not dictate names, birth dates or numbers.',
    stop: 'Stop',
    play: 'Listen ({{duration}})',
    stopPlayback: 'Stop listening',
    playbackFailed: 'The recording could not be played. Type the text instead.',
    retry: 'Transcribe again',
    discard: 'Discard the dictation',
    discardTitle: 'Discard this dictation?',
    discardMessage:
      'The recording will be deleted without being transcribed. The text already written stays.',
    discardConfirm: 'Discard',
    pendingTitle_one: 'A dictation is not transcribed yet',
    pendingTitle_other: '{{count}} dictations are not transcribed yet',
    pendingMessage: 'Before sealing, wait for the transcript or discard the recording.',
    states: {
      transcribing: { title: 'Transcribing…', message: 'The text will be added after your notes.' },
      offline: {
        title: 'Dictation waiting for the network',
        message: 'It is encrypted on this phone and will be transcribed when the network returns.',
      },
      retrying: {
        title: 'Transcription delayed',
        message: 'The service is not answering. It will be tried again shortly.',
      },
      failed: {
        title: 'Transcription failed, type instead',
        message: 'The recording is kept: listen to it, then discard it.',
      },
      too_long: {
        title: 'The dictation does not fit in the notes',
        message:
          'They are limited to {{maxLength, grouped}} characters. Shorten them, then transcribe again.',
      },
    },
    notices: {
      denied: {
        title: 'Microphone not allowed',
        message: 'Type your notes, or allow the microphone in the settings.',
      },
      unavailable: {
        title: 'Microphone unavailable',
        message: 'A call or another app may be using it. Try again, or type your notes.',
      },
      interrupted: {
        title: 'Dictation interrupted',
        message: 'What you had said is kept. Dictate again to continue.',
      },
      limitReached: {
        title: 'A dictation lasts 5 minutes at most',
        message: 'What you said is kept. Dictate again to continue.',
      },
      empty: { title: 'Nothing was recorded', message: 'Dictate again, or type your notes.' },
      notSaved: {
        title: 'The dictation is not saved',
        message: 'Free some space on the phone, then try again without leaving this screen.',
      },
    },
  },
};
