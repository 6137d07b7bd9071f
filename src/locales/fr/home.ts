export const home = {
  tabs: { Home: 'En cours', Archives: 'Archives', Profile: 'Profil' },
  title: 'Dossiers en cours',
  newDossier: 'Nouveau dossier',
  empty: {
    title: 'Aucun dossier en cours.',
    message: 'Créez un dossier dès l’appel. Tout fonctionne sans réseau.',
  },
  unknownCity: 'Commune à préciser',
  callTime: 'Appel le {{callTime}}',
  otherDevice: 'Commencé sur un autre téléphone',
  alreadySealed: 'Déjà scellé, dans les archives',
  crash: {
    title: 'L’écran s’est interrompu',
    message: 'Vos saisies sont conservées. Rouvrez votre dossier pour reprendre là où vous en étiez.',
    resume: 'Revenir à mes dossiers',
  },
  about: {
    header: 'À propos',
    version: 'Version {{version}}',
    purpose: 'Le dossier de terrain et l’attestation scellée du constat de décès infirmier.',
    privacy: {
      title: 'Vos données',
      device: {
        title: 'Chiffrées sur ce téléphone',
        text: 'Dossiers, attestations et dictées y sont chiffrés. Vos dossiers et votre profil sont aussi sauvegardés sur un serveur situé à Paris.',
      },
      identifiers: {
        title: 'Les identifiants restent ici',
        text: 'Le numéro de sécurité sociale et la pièce d’identité ne quittent jamais ce téléphone. La photo de la pièce n’est pas conservée.',
      },
      dictation: {
        title: 'La dictée n’est pas gardée',
        text: 'Elle est transcrite par un prestataire européen, puis effacée du téléphone. Le serveur d’Égard n’en garde rien.',
      },
      verification: {
        title: 'Un code QR sans donnée médicale',
        text: 'La page de vérification n’affiche que l’état du scellé, sa date et l’initiale de votre nom.',
      },
    },
    limits: {
      title: 'Ce qu’Égard ne fait pas',
      diagnosis: {
        title: 'Aucun diagnostic',
        text: 'L’application ne suggère aucune décision et n’estime pas l’heure du décès.',
      },
      certificate: {
        title: 'Pas de certificat de décès',
        text: 'Il s’établit dans CertDc ou sur papier. L’attestation en est une annexe et ne remplace pas l’acte de décès.',
      },
      declaration: {
        title: 'Aucun envoi aux administrations',
        text: 'La déclaration hebdomadaire est un récapitulatif, que vous transmettez si on vous le demande.',
      },
    },
    credits: {
      title: 'Crédits',
      communes: {
        title: 'Communes et codes postaux',
        text: 'Insee et La Poste, réunis par Etalab. Licence Ouverte.',
      },
      fonts: {
        title: 'Caractères et icônes',
        text: 'Source Serif 4 (Adobe) et Atkinson Hyperlegible Next (Braille Institute), SIL Open Font License. Material Design Icons (Pictogrammers), Apache 2.0.',
      },
    },
  },
};
