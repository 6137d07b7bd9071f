/** The public verification page. */
export const verification = {
  brand: 'Égard',
  pageName: 'Page de vérification',
  privacyNote: 'Cette page n’affiche aucune donnée médicale.',
  languageName: 'Français',
  retry: 'Vérifier à nouveau',
  backToSeal: 'Revenir au scellé',
  screens: {
    valid: {
      title: 'Scellé valide',
      explanation: 'Ce dossier n’a pas été modifié depuis son scellement.',
      advice: 'Comparez la date ci-dessous à celle du document qui vous est présenté.',
    },
    altered: {
      title: 'Scellé altéré',
      explanation: 'Le dossier enregistré ne correspond plus à ce code QR.',
      advice: 'Ne vous fiez pas à ce document et contactez l’infirmier ou l’infirmière qui l’a signé.',
    },
    pending: {
      title: 'Publication en attente',
      explanation:
        'L’authenticité de ce document n’est pas confirmée. Aucun scellé n’est publié pour ce code\u00a0: le téléphone qui l’a émis est peut-être hors réseau, ou le code n’existe pas.',
      advice: 'Réessayez plus tard. Si rien ne change, contactez l’infirmier ou l’infirmière qui l’a signé.',
    },
    superseded: {
      title: 'Dossier remplacé',
      explanation: 'Un rectificatif annule et remplace ce dossier.',
      advice:
        'N’utilisez plus ce document et demandez le rectificatif à l’infirmier ou l’infirmière qui l’a signé.',
    },
    malformed_link: {
      title: 'Lien incorrect',
      explanation: 'Cette adresse ne contient pas de code de vérification complet.',
      advice: 'Scannez à nouveau le code QR, ou recopiez toute l’adresse en respectant les majuscules.',
    },
    unavailable: {
      title: 'Vérification indisponible',
      explanation: 'Le service ne répond pas pour le moment. Cela ne dit rien de l’authenticité du document.',
      advice: 'Réessayez dans quelques minutes.',
    },
    match: {
      title: 'L’attestation correspond',
      explanation: 'Ce nom et cette date de naissance sont ceux du dossier scellé.',
      advice: 'Assurez-vous que votre document porte bien le titre ci-dessous.',
    },
    no_match: {
      title: 'L’attestation ne correspond pas',
      explanation:
        'Ce code QR n’appartient pas à une attestation établie à ce nom et à cette date de naissance.',
      advice:
        'Relisez votre saisie. Si elle est exacte, ne vous fiez pas à ce document et contactez l’infirmier ou l’infirmière qui l’a signé.',
    },
    rate_limited: {
      title: 'Trop de tentatives',
      explanation:
        'Pour protéger les familles, le nombre d’essais est limité. Votre saisie n’a pas été comparée.',
      advice: 'Réessayez plus tard, dans une heure au plus.',
    },
    invalid_input: {
      title: 'Saisie à corriger',
      explanation: 'Rien n’a encore été comparé.',
      advice: 'Corrigez le champ signalé, puis relancez la vérification.',
    },
  },
  facts: {
    sealedAt: 'Scellé le',
    fingerprint: 'Empreinte',
    fingerprintMatches: 'Conforme',
    fingerprintDiffers: 'Non conforme',
    surnameInitial: 'Initiale du signataire',
    documentTitle: 'Document',
  },
  form: {
    heading: 'Vous avez l’attestation sous les yeux\u00a0?',
    open: 'Vérifier qu’elle correspond à ce code',
    surname: 'Nom de naissance',
    surnameHint: 'Celui de la personne décédée, sans ses prénoms.',
    surnameRequired: 'Écrivez le nom qui figure sur l’attestation.',
    birthDate: 'Date de naissance',
    birthDateHint: 'Comme sur l’attestation\u00a0: JJ/MM/AAAA.',
    submit: 'Vérifier l’attestation',
    scopeNote:
      'Seuls le nom et la date de naissance sont comparés au dossier. Les autres mentions du document ne sont pas vérifiées.',
  },
};
