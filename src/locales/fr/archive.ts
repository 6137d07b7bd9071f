export const archive = {
  fingerprint: 'Empreinte',
  verifying: 'Vérification du scellé…',
  confirmation: {
    label: 'Dernière étape',
    title: 'Sceller ce dossier\u00a0?',
    subtitle: 'Une fois scellé, il ne pourra plus être modifié ni supprimé.',
    identity: 'Identité telle qu’elle sera imprimée',
    deathCity: 'Commune du décès',
    documents: {
      certified: 'L’attestation de constat de décès portera votre signature.',
      doctor_called: 'L’attestation d’intervention portera votre signature.',
      refused: 'Un refus ne donne lieu à aucune attestation.',
    },
    confirm: 'Sceller définitivement',
    failed:
      'Le dossier n’a pas été scellé\u00a0: le téléphone n’a pas pu l’enregistrer. Vos saisies sont toujours là. Libérez de l’espace, puis réessayez.',
    changed:
      'Le dossier ou votre profil vient de changer, et l’empreinte avec lui. Relisez avant de sceller.',
    warnings: {
      outcomeChanged:
        'La décision n’est plus celle du dossier d’origine. Il sera remplacé, et votre déclaration hebdomadaire suivra la nouvelle décision. Si un certificat a été établi, rectifiez-le aussi dans CertDc.',
      deathTimeMissing:
        'L’heure du décès n’a pas été enregistrée\u00a0: l’attestation portera «\u00a0non renseigné\u00a0». Pour la saisir, revenez à l’examen.',
      sealedElsewhere:
        'Cette intervention a déjà été scellée sur un autre téléphone. Sceller ce dossier créera un doublon dans vos archives.',
    },
    blockedTitle: 'Ce dossier ne peut pas être scellé',
    blockers: {
      unavailable: 'Il n’est plus modifiable sur ce téléphone.',
      incomplete: 'Il manque des éléments. Le récapitulatif les indique.',
      pendingDictation:
        'Une dictée attend sa transcription. Attendez-la ou supprimez-la depuis le récapitulatif.',
      alreadyCorrected:
        'Le dossier d’origine a déjà été rectifié. Repartez de son dernier rectificatif, dans les archives.',
    },
    backToSummary: 'Revenir au récapitulatif',
  },
  sealed: { title: 'Dossier scellé', sealedAt: 'Le {{sealedAt}}' },
  publication: {
    published: { title: 'Scellé publié', message: 'Le code QR est vérifiable.' },
    pending: {
      title: 'En attente de publication',
      message: 'Le dossier est enregistré sur ce téléphone. Le code QR sera vérifiable après l’envoi.',
    },
    offline: {
      title: 'En attente de publication',
      message: 'Enregistré sur ce téléphone. Le code QR sera vérifiable dès le retour du réseau.',
    },
    refused: {
      title: 'Ce dossier n’existe que sur ce téléphone',
      message:
        'Le serveur a refusé de le publier\u00a0: le code QR n’est pas vérifiable. Gardez l’application installée.',
    },
  },
  actions: {
    showQr: 'Afficher le code QR',
    sharePdf: 'Partager l’attestation',
    copySheet: 'Fiche de recopie',
    shareFailed:
      'L’attestation n’a pas pu être préparée. Le dossier reste scellé\u00a0: réessayez de la partager.',
  },
  qr: {
    title: 'Code de vérification',
    subtitle: 'À scanner avec l’appareil photo d’un téléphone. Il ne donne accès à aucune donnée médicale.',
    label: 'Code QR de vérification',
    hiddenTitle: 'Code QR masqué',
    hiddenMessage: 'Il se masque dès que vous quittez l’application.',
    brightnessFailed: 'Si le code est difficile à scanner, augmentez la luminosité de l’écran.',
  },
  failures: {
    unreadable: {
      title: 'Lecture impossible',
      message: 'Ce dossier n’a pas pu être lu sur ce téléphone. Rien n’a été supprimé.',
    },
    altered: {
      title: 'Dossier altéré',
      message:
        'Son contenu ne correspond plus à son empreinte\u00a0: il ne peut être ni affiché ni partagé. Conservez le téléphone qui l’a scellé et vos exports, et prévenez votre administrateur.',
    },
    unsupported_version: {
      title: 'Mise à jour nécessaire',
      message:
        'Ce dossier a été scellé avec une version plus récente d’Égard. Mettez l’application à jour pour l’ouvrir.',
    },
  },
  list: {
    title: 'Archives',
    loading: 'Ouverture des archives…',
    emptyTitle: 'Aucun dossier scellé',
    emptyMessage: 'Chaque dossier que vous scellez est conservé ici pendant 20\u00a0ans.',
    showDrafts: 'Voir les dossiers en cours',
    failedTitle: 'Archives inaccessibles',
    failedMessage: 'Le téléphone n’a pas pu les lire. Rien n’a été supprimé.',
    intervention: 'Intervention',
    interventionAt: 'Intervention à {{cityName}}',
    unverifiedTitle: 'Dossier non vérifié',
  },
  tags: {
    unverified: 'À examiner',
    superseded: 'Remplacé par un rectificatif',
    correction: 'rectificatif',
    duplicate: 'doublon',
    pending: 'en attente de publication',
    phoneOnly: 'sur ce téléphone uniquement',
  },
  search: {
    label: 'Date, nom ou commune',
    clear: 'Effacer la recherche',
    pickDate: 'Choisir une date',
    exactCount_one: '{{count}} dossier',
    exactCount_other: '{{count}} dossiers',
    approximateCount_one: '{{count}} dossier à l’orthographe proche',
    approximateCount_other: '{{count}} dossiers à l’orthographe proche',
    noResultTitle: 'Aucun résultat',
    noResultMessage: 'Essayez un nom, une commune ou une date comme 10/01/2027 ou janvier 2027.',
    showAll: 'Afficher tous les dossiers',
  },
  filter: {
    label: 'Filtrer par décision',
    all: 'Tous',
    certified: 'Certifiés',
    doctor_called: 'Médecin',
    refused: 'Refus',
  },
  datePicker: { year: 'Année', month: 'Mois', day: 'Jour', confirm: 'Rechercher {{date}}' },
  detail: {
    label: 'Dossier scellé · lecture seule',
    seal: 'Scellé',
    sealedAt: 'Scellé le {{sealedAt}} par',
    signer: '{{name}} · RPPS\u00a0{{rpps}}',
    retainedUntil: 'Conservé jusqu’au',
  },
  identifiers: {
    title: 'Identifiants',
    labels: {
      ssn: 'Numéro de sécurité sociale',
      idDocLabel: 'Type de pièce d’identité',
      idNumber: 'Numéro de la pièce d’identité',
    },
    reveal: 'Afficher',
    hide: 'Masquer',
    elsewhereTitle: 'Sur le téléphone d’origine',
    elsewhereMessage:
      'Le numéro de sécurité sociale et la pièce d’identité ne quittent jamais le téléphone où ils ont été saisis.',
  },
  timeline: {
    title: 'Chronologie',
    events: {
      created: 'Dossier créé',
      copied_from_other_device: 'Repris d’un autre téléphone',
      correction_opened: 'Rectificatif ouvert',
      call_time_confirmed: 'Heure de l’appel confirmée',
      scope_confirmed: 'Conditions d’intervention réunies',
      scope_failed: 'Condition non remplie',
      scope_answer_corrected: 'Réponse corrigée',
      respect_acknowledged: 'Moment de respect',
      position_recorded: 'Position enregistrée',
      decision_recorded: 'Décision prise',
      call_logged: 'Appel consigné',
      call_removed: 'Appel retiré',
      certificate_declared: 'Certificat déclaré',
      identity_withdrawn: 'Identité retirée',
      declaration_withdrawn: 'Déclaration retirée',
      sealed: 'Scellement',
      qr_shown: 'Code QR affiché',
      pdf_shared: 'Attestation ouverte pour partage',
      exported: 'Inclus dans un export',
    },
  },
  correction: {
    issue: 'Établir un rectificatif',
    resume: 'Reprendre le rectificatif',
    notSealed: 'Pas encore scellé',
    confirmTitle: 'Établir un rectificatif\u00a0?',
    confirmMessage:
      'Un nouveau dossier prérempli s’ouvre, avec les mêmes heures. Une fois scellé, il remplacera celui-ci, qui restera intact dans vos archives.',
    confirm: 'Ouvrir le rectificatif',
    draftTitle: 'Rectificatif du dossier scellé le {{sealedAt}}',
    certificateReminder:
      'Pensez à rectifier aussi le certificat officiel dans CertDc\u00a0: Égard ne le modifie pas.',
    reason: 'Motif du rectificatif',
    reasonHint: 'Obligatoire. Il ne figure pas sur l’attestation.',
  },
  related: {
    supersededTitle: 'Remplacé par un rectificatif',
    supersededMessage: 'Ce dossier est conservé tel quel. Il ne peut plus être partagé ni rectifié.',
    openCorrection: 'Voir le rectificatif',
    reason: 'Motif\u00a0: {{reason}}',
    openOriginal: 'Voir le dossier remplacé',
    duplicateTitle: 'Scellé sur deux téléphones',
    duplicateMessage:
      'Un autre dossier porte sur la même intervention. Elle ne compte qu’une fois dans la déclaration hebdomadaire.',
    openDuplicate: 'Voir l’autre dossier',
  },
  weekly: {
    title: 'Déclaration hebdomadaire',
    subtitle: 'Un relevé sans aucun nom, à copier si on vous le demande. Égard ne l’envoie à personne.',
    thisWeek: 'Cette semaine',
    week: 'Semaine {{number}}',
    range: 'Du {{startDate}} au {{endDate}}',
    cardRange: 'Déclaration du {{startDate}} au {{endDate}}',
    previous: 'Semaine précédente',
    next: 'Semaine suivante',
    noCertificate: 'Aucun certificat établi',
    count_one: '{{count}} certificat établi',
    count_other: '{{count}} certificats établis',
    emptyMessage: 'Seuls les dossiers certifiés et scellés sont comptés.',
    incomplete: 'Vos archives ne sont pas entièrement récupérées\u00a0: ce relevé peut être incomplet.',
    textTitle: 'Certificats de décès, semaine {{number}} de {{year}}',
    copy: 'Copier le relevé',
    copied: 'Relevé copié',
    share: 'Partager le relevé',
    exportFailed: 'Le relevé n’a pas pu être copié ou partagé. Réessayez.',
  },
};
