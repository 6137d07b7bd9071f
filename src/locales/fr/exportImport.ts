export const exportImport = {
  section: 'Vos données',
  passphrase: 'Phrase secrète',
  sealedDossiers: 'Dossiers scellés',
  drafts: 'Dossiers en cours',
  done: 'Terminer',
  pleaseWait: 'Un instant…',
  progressCount: '{{completedCount}} sur {{totalCount}}',
  export: {
    title: 'Exporter vos dossiers',
    subtitle:
      'Un fichier chiffré avec votre profil, vos dossiers et leurs attestations. Aucun réseau n’est nécessaire.',
    confirmation: 'Confirmez la phrase secrète',
    passphraseHint: 'Au moins {{minLength}} caractères, par exemple quatre mots sans rapport.',
    passphraseTooShort: 'La phrase secrète doit compter au moins {{minLength}} caractères.',
    passphraseMismatch: 'Les deux phrases ne sont pas identiques.',
    unrecoverableTitle: 'La phrase secrète est irrécupérable',
    unrecoverableMessage: 'Notez-la en lieu sûr. Sans elle, personne ne peut ouvrir le fichier.',
    identifiersTitle: 'Numéros d’identité exclus',
    identifiersMessage:
      'Les numéros de sécurité sociale et de pièce d’identité restent sur ce téléphone, et sont perdus avec lui.',
    incompleteTitle: 'La restauration n’est pas terminée',
    incompleteMessage:
      'Des dossiers sont peut-être encore sur le serveur seulement. Ils manqueraient à cet export.',
    loadFailedTitle: 'Archives illisibles pour le moment',
    loadFailedMessage: 'L’export serait incomplet. Vos dossiers ne sont pas modifiés\u00a0: réessayez.',
    reload: 'Relire les archives',
    start: 'Créer l’export',
    startAnyway: 'Exporter quand même',
    runningTitle: 'Export en cours',
    runningHint: 'Gardez l’application ouverte jusqu’à la fin.',
    derivingKey: 'Préparation du chiffrement',
    encrypting: 'Chiffrement des dossiers',
    failures: {
      write_failed: {
        title: 'L’export n’a pas pu être créé',
        message: 'Vos dossiers sont intacts. Libérez de l’espace sur le téléphone, puis réessayez.',
      },
      too_large: {
        title: 'L’export dépasse la taille maximale',
        message:
          'Un export est limité à 2\u00a0Go et 60\u00a0000 fichiers. Vos dossiers sont intacts\u00a0: contactez votre administrateur.',
      },
    },
    readyTitle: 'Export prêt',
    attestations: 'Attestations',
    saveTitle: 'Il reste à l’enregistrer',
    saveMessage:
      'Placez le fichier hors de ce téléphone. L’application l’efface dès que vous quittez cet écran.',
    checkTitle: 'Vérifiez que le fichier est arrivé',
    checkMessage: 'Conservez-le à un autre endroit que sa phrase secrète.',
    partialTitle: 'Cet export est incomplet',
    unreadable_one: '{{count}} dossier illisible sur ce téléphone n’y figure pas.',
    unreadable_other: '{{count}} dossiers illisibles sur ce téléphone n’y figurent pas.',
    missingAttestation_one: '{{count}} attestation n’a pas pu être produite. Son dossier est bien inclus.',
    missingAttestation_other:
      '{{count}} attestations n’ont pas pu être produites. Leurs dossiers sont bien inclus.',
    share: 'Enregistrer ou envoyer',
    shareAgain: 'Envoyer à nouveau',
    shareFailedTitle: 'Le partage ne s’est pas ouvert',
    shareFailedMessage: 'Le fichier est toujours prêt. Vérifiez l’espace libre du téléphone, puis réessayez.',
    discard: {
      title: 'Quitter sans enregistrer\u00a0?',
      message: 'Cet export sera effacé. Vos dossiers restent dans l’application.',
      confirm: 'Quitter',
      cancel: 'Rester',
    },
  },
  import: {
    title: 'Importer un export',
    subtitle: 'Retrouvez les dossiers d’un export créé avec ce même compte.',
    verifiedTitle: 'Chaque scellé est vérifié',
    verifiedMessage: 'Un dossier modifié depuis son scellement est écarté.',
    additiveTitle: 'Rien n’est remplacé',
    additiveMessage: 'Seuls les dossiers absents de ce téléphone sont ajoutés.',
    pick: 'Choisir le fichier',
    pickAnother: 'Choisir un autre fichier',
    recognizedTitle: 'Export Égard reconnu',
    recognizedMessage: 'Saisissez la phrase secrète choisie lors de sa création.',
    passphraseMissing: 'Saisissez la phrase secrète de cet export.',
    passphraseWrong:
      'Cette phrase n’ouvre pas l’export. Vérifiez les majuscules, les accents et les espaces. Si elle est exacte, le fichier est endommagé.',
    start: 'Importer',
    runningTitle: 'Import en cours',
    runningHint: 'Un import interrompu peut être relancé sans créer de doublon.',
    derivingKey: 'Ouverture de l’export',
    checking: 'Vérification des fichiers',
    adding: 'Ajout des dossiers',
    failures: {
      not_an_export: {
        title: 'Ce fichier n’est pas un export Égard',
        message: 'Choisissez le fichier ZIP d’origine, dont le nom commence par «\u00a0egard-export\u00a0».',
      },
      truncated: {
        title: 'Ce fichier est incomplet',
        message:
          'Sa copie ou son téléchargement s’est interrompu. Rien n’a été importé\u00a0: récupérez-le à nouveau.',
      },
      damaged: {
        title: 'Cet export est endommagé',
        message:
          'Une partie du fichier a été tronquée ou modifiée. Rien n’a été importé\u00a0: essayez une autre copie.',
      },
      other_account: {
        title: 'Cet export appartient à un autre compte',
        message: 'Rien n’a été importé. Connectez-vous avec le compte qui l’a créé.',
      },
      newer_version: {
        title: 'Cet export vient d’une version plus récente',
        message: 'Rien n’a été importé. Mettez Égard à jour, puis réessayez.',
      },
      file_too_large: {
        title: 'Ce fichier dépasse 2\u00a0Go',
        message: 'Égard ne crée pas d’export aussi volumineux. Vérifiez le fichier choisi.',
      },
      too_many_entries: {
        title: 'Ce fichier contient plus de 60\u00a0000 éléments',
        message: 'Égard ne crée pas d’export aussi volumineux. Vérifiez le fichier choisi.',
      },
      entry_too_large: {
        title: 'Un élément de ce fichier dépasse 20\u00a0Mo',
        message: 'Égard ne crée pas d’élément aussi volumineux. Vérifiez le fichier choisi.',
      },
      unsupported_scrypt: {
        title: 'Ce chiffrement n’est pas pris en charge',
        message:
          'Le fichier sort des limites d’Égard (scrypt\u00a0: N jusqu’à 262\u00a0144, r\u00a0=\u00a08, p\u00a0=\u00a01). Choisissez un export créé par l’application.',
      },
      read_failed: {
        title: 'Le fichier n’a pas pu être lu',
        message: 'Vérifiez qu’il est téléchargé et qu’il reste de l’espace sur le téléphone, puis réessayez.',
      },
      save_failed: {
        title: 'L’import s’est interrompu',
        message:
          'Les dossiers déjà ajoutés sont conservés. Libérez de l’espace sur le téléphone, puis relancez l’import.',
      },
    },
    doneTitle: 'Import terminé',
    nothingAddedTitle: 'Rien à ajouter',
    addedSeals: 'Dossiers scellés ajoutés',
    addedDrafts: 'Dossiers en cours ajoutés',
    skipped: 'Déjà présents ou supprimés',
    publication: 'Un scellé qui n’avait jamais été publié le sera dès que le réseau le permet.',
    alteredTitle_one: '{{count}} dossier écarté',
    alteredTitle_other: '{{count}} dossiers écartés',
    alteredMessage_one: 'Son contenu ne correspond plus à son scellé. Il reste dans le fichier d’export.',
    alteredMessage_other:
      'Leur contenu ne correspond plus à leur scellé. Ils restent dans le fichier d’export.',
  },
};
