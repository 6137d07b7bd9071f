/** The wording of the PDF, which is French whatever the language of the device. */
export const attestation = {
  titles: {
    certified: 'Attestation de constat de décès',
    doctor_called: 'Attestation d’intervention',
  },
  brand: 'Égard',
  reference: 'Référence',
  notRecorded: 'non renseigné',
  correction: {
    title: 'Rectificatif.',
    describe: (sealedAt: string, verifyToken: string): string =>
      `Ce document annule et remplace le dossier scellé le ${sealedAt} et toute attestation portant la référence ${verifyToken}.`,
  },
  nurse: {
    heading: 'Infirmier ou infirmière signataire',
    name: 'Prénom et nom',
    rpps: 'Numéro RPPS',
    city: 'Commune d’exercice',
    callTime: 'Appel reçu',
  },
  deceased: {
    heading: 'Personne décédée',
    surname: 'Nom de naissance',
    usageName: 'Nom d’usage',
    firstNames: 'Prénoms',
    sex: 'Sexe',
    birthDate: 'Date de naissance',
    birthCity: 'Lieu de naissance',
    deathCity: 'Commune du décès',
    deathTime: 'Date et heure du décès',
    deathTimePrecisions: { actual: 'réelles', estimated: 'estimées', unknown: 'inconnues' },
    batteryProsthesis: 'Prothèse à pile',
    yes: 'Oui',
    no: 'Non',
  },
  calls: { heading: 'Appels à un médecin', reached: 'joint', notReached: 'non joint' },
  statements: {
    heading: 'J’atteste',
    describeExamination: (examinedAt: string): string =>
      `avoir examiné le corps de la personne désignée ci-dessus le ${examinedAt}\u00a0;`,
    describeCertificate: (declarationMode: string, declaredAt: string): string =>
      `avoir établi le certificat de décès (${declarationMode}), ce que j’ai déclaré le ${declaredAt}\u00a0;`,
    declarationModes: { electronic: 'par voie électronique', paper: 'sur papier' },
    naturalCause: 'que le décès est de cause naturelle.',
    doctorCall: 'avoir sollicité un médecin par les appels consignés ci-dessus.',
  },
  prosthesisRemoval:
    'Toute prothèse fonctionnant au moyen d’une pile doit être retirée avant la mise en bière.',
  legalNotices: {
    certified:
      'Cette attestation est une annexe au certificat de décès.\nElle ne remplace ni ce certificat, ni l’acte de décès dressé par la mairie.',
    doctor_called:
      'Cette attestation rend compte d’une intervention infirmière.\nElle ne remplace ni le certificat de décès, ni l’acte de décès dressé par la mairie.',
  },
  signature: {
    heading: 'Signature électronique simple',
    describeTime: (sealedAt: string): string => `Signé et scellé le ${sealedAt}`,
    fingerprint: 'Empreinte du dossier (SHA-256)',
    drawing: 'Signature manuscrite',
  },
  verification: {
    heading: 'Vérifier ce document',
    instructions:
      'Scannez le code ou saisissez l’adresse ci-dessous. La page de vérification n’affiche aucune donnée médicale.',
    qrCode: 'Code QR de vérification',
  },
};
