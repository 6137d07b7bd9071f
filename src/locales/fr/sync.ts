export const sync = {
  title: 'Synchronisation',
  syncNow: 'Synchroniser maintenant',
  badgeLabel: 'Synchronisation\u00a0: {{status}}',
  badge: {
    synced: 'À jour',
    restoring: 'Restauration',
    offline: 'Hors ligne',
    offlinePending: 'Hors ligne · {{count}} en attente',
    pending: '{{count}} en attente',
    refused_one: '{{count}} envoi refusé',
    refused_other: '{{count}} envois refusés',
    sessionExpired: 'Session expirée',
  },
  summary: {
    synced: {
      title: 'Tout est à jour',
      message: 'Votre profil et vos dossiers sont enregistrés sur ce téléphone et sur le serveur.',
    },
    offline: {
      title: 'Hors ligne',
      message: 'Rien n’attend d’être envoyé. Vous pouvez travailler et sceller sans réseau.',
    },
    offlinePending: {
      title: 'En attente du réseau',
      message: 'Continuez à travailler\u00a0: l’envoi reprendra tout seul dès le retour du réseau.',
    },
    pending: {
      title: 'Envoi en cours',
      message: 'Il se poursuit tout seul. Vous pouvez quitter cet écran.',
    },
    refused: {
      title: 'Le serveur a refusé un envoi',
      message: 'Rien n’est effacé de ce téléphone. Un nouvel essai a lieu à chaque synchronisation.',
    },
    sessionExpired: {
      title: 'Votre session a expiré',
      message: 'Reconnectez-vous. Vos dossiers restent sur ce téléphone et seront envoyés ensuite.',
    },
  },
  refusedSection: 'Envois refusés',
  pendingSection: 'En attente',
  kinds: {
    profile: 'Votre profil',
    draft: 'Dossier en cours',
    deletion: 'Suppression d’un dossier en cours',
    seal: 'Dossier scellé',
    correction: 'Rectificatif scellé',
  },
  events_one: '{{count}} entrée d’historique',
  events_other: '{{count}} entrées d’historique',
  eventsDetail: 'Code QR affiché, attestation partagée, export',
  otherItems_one: 'Et {{count}} autre envoi',
  otherItems_other: 'Et {{count}} autres envois',
  calledAt: 'Appel le {{time}}',
  sealedAt: 'Scellé le {{time}}',
  onlyOnThisPhone: 'N’existe que sur ce téléphone',
  awaitingOriginal: 'Partira après le dossier d’origine',
  refusals: {
    not_authorised:
      'Votre compte n’a pas le droit d’enregistrer cet élément. Contactez votre administrateur.',
    already_sealed: 'Le serveur détient un autre scellé pour ce dossier. Contactez votre administrateur.',
    already_superseded: 'Le dossier d’origine a déjà été rectifié depuis un autre téléphone.',
    original_not_published:
      'Le dossier d’origine n’est pas encore publié. Synchronisez le téléphone qui l’a scellé.',
    invalid_content:
      'Le serveur n’accepte pas ce contenu. Mettez l’application à jour, puis contactez votre administrateur si le refus persiste.',
  },
  deviceOnly: 'Les numéros de sécurité sociale et de pièce d’identité ne quittent jamais ce téléphone.',
  restore: {
    running: 'Restauration de vos dossiers',
    runningMessage: 'Vous pouvez déjà ouvrir un nouveau dossier.',
    interrupted: 'Restauration interrompue',
    interruptedMessage: 'Des dossiers peuvent manquer ici. Elle reprendra où elle s’est arrêtée.',
    progress_one: '{{fetchedCount}} sur {{count}} dossier scellé',
    progress_other: '{{fetchedCount}} sur {{count}} dossiers scellés',
    resume: 'Reprendre',
  },
  storage: {
    notSaved: 'Non enregistré',
    notSavedMessage: 'Le téléphone est peut-être plein. Libérez de l’espace sans fermer Égard.',
    unreadable_one: '{{count}} élément illisible',
    unreadable_other: '{{count}} éléments illisibles',
    unreadableMessage: 'Égard reprend la copie du serveur, s’il en a une. Vérifiez vos derniers dossiers.',
    quarantined: 'Anciennes données illisibles',
    quarantinedMessage:
      'Ce téléphone a perdu leur clé. Égard reprend la copie du serveur\u00a0; ce qui n’avait pas été envoyé manque.',
    dismiss: 'J’ai compris',
  },
};
