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
    sessionExpired: {
      title: 'Votre session a expiré',
      message: 'Reconnectez-vous. Vos dossiers restent sur ce téléphone et seront envoyés ensuite.',
    },
  },
  refusedMessage: 'Rien n’est effacé de ce téléphone. Chaque synchronisation fait un nouvel essai.',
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
      'Votre compte n’est pas habilité à enregistrer sur le serveur. Contactez votre administrateur.',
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
    learnMore: 'En savoir plus',
    notSaved: 'Non enregistré',
    notSavedMessage:
      'Vos dernières modifications n’ont pas pu être enregistrées\u00a0: le téléphone est peut-être plein. Elles sont gardées tant qu’Égard reste ouvert. Libérez de l’espace, puis réessayez. D’ici là, aucun dossier ne peut être scellé.',
    unreadable_one: '{{count}} élément illisible',
    unreadable_other: '{{count}} éléments illisibles',
    unreadableMessage:
      'Des données de ce téléphone sont endommagées. Elles ont été mises de côté, et Égard reprend la copie du serveur s’il en a une. Les autres dossiers sont intacts. Vérifiez vos dernières saisies.',
    quarantined: 'Anciennes données illisibles',
    quarantinedMessage:
      'Ce téléphone a perdu la clé qui protégeait vos dossiers. Ils ont été mis de côté, et Égard reprend la copie du serveur. Ce qui n’avait pas encore été envoyé manque, ainsi que les numéros de sécurité sociale et de pièce d’identité.',
    dismiss: 'J’ai compris',
  },
};
