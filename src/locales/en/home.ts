import type { home as frenchStrings } from '../fr/home';

export const home: typeof frenchStrings = {
  tabs: { Home: 'Drafts', Archives: 'Archives', Profile: 'Profile' },
  title: 'Open dossiers',
  newDossier: 'New dossier',
  empty: {
    title: 'No dossier yet.',
    message: 'Create a dossier as soon as you are called. Everything works offline.',
  },
  unknownCity: 'Commune not entered',
  callTime: 'Called on {{callTime}}',
  otherDevice: 'Started on another phone',
  alreadySealed: 'Already sealed, in the archives',
  crash: {
    title: 'The screen stopped working',
    message: 'Your entries are kept. Reopen your dossier to continue where you were.',
    resume: 'Back to my dossiers',
  },
  about: {
    header: 'About',
    version: 'Version {{version}}',
    purpose: 'The field dossier and sealed attestation of a nurse’s death examination.',
    privacy: {
      title: 'Your data',
      device: {
        title: 'Encrypted on this phone',
        text: 'Dossiers, attestations and dictations are encrypted here. Your dossiers and profile are also backed up on a server in Paris.',
      },
      identifiers: {
        title: 'Identifiers stay here',
        text: 'The social security number and the ID document never leave this phone. The photo of the document is not kept.',
      },
      dictation: {
        title: 'Dictation is not kept',
        text: 'A European provider transcribes it, then it is deleted from the phone. Égard’s server keeps none of it.',
      },
      verification: {
        title: 'A QR code without medical data',
        text: 'The verification page shows only the state of the seal, its date and the initial of your surname.',
      },
    },
    limits: {
      title: 'What Égard does not do',
      diagnosis: {
        title: 'No diagnosis',
        text: 'The app suggests no decision and does not estimate the time of death.',
      },
      certificate: {
        title: 'No death certificate',
        text: 'It is issued in CertDc or on paper. The attestation is an annex to it and does not replace the town-hall death record.',
      },
      declaration: {
        title: 'Nothing sent to the authorities',
        text: 'The weekly declaration is a summary, which you pass on if you are asked for it.',
      },
    },
    credits: {
      title: 'Credits',
      communes: {
        title: 'Communes and postcodes',
        text: 'Insee and La Poste, compiled by Etalab. Licence Ouverte.',
      },
      fonts: {
        title: 'Typefaces and icons',
        text: 'Source Serif 4 (Adobe) and Atkinson Hyperlegible Next (Braille Institute), SIL Open Font License. Material Design Icons (Pictogrammers), Apache 2.0.',
      },
    },
  },
};
