import type { sync as frenchStrings } from '../fr/sync';

export const sync: typeof frenchStrings = {
  title: 'Sync',
  syncNow: 'Sync now',
  badgeLabel: 'Sync: {{status}}',
  badge: {
    synced: 'Up to date',
    restoring: 'Restoring',
    offline: 'Offline',
    offlinePending: 'Offline · {{count}} pending',
    pending: '{{count}} pending',
    refused_one: '{{count}} upload refused',
    refused_other: '{{count}} uploads refused',
    sessionExpired: 'Session expired',
  },
  summary: {
    synced: {
      title: 'Everything is up to date',
      message: 'Your profile and your dossiers are saved on this phone and on the server.',
    },
    offline: {
      title: 'Offline',
      message: 'Nothing is waiting to be sent. You can work and seal without the network.',
    },
    offlinePending: {
      title: 'Waiting for the network',
      message: 'Keep working: sending resumes by itself when the network returns.',
    },
    pending: { title: 'Sending', message: 'It continues by itself. You can leave this screen.' },
    sessionExpired: {
      title: 'Your session has expired',
      message: 'Sign in again. Your dossiers stay on this phone and will then be sent.',
    },
  },
  refusedMessage: 'Nothing is erased from this phone. Each sync tries again.',
  pendingSection: 'Pending',
  kinds: {
    profile: 'Your profile',
    draft: 'Draft dossier',
    deletion: 'Deletion of a draft',
    seal: 'Sealed dossier',
    correction: 'Sealed correction',
  },
  events_one: '{{count}} history entry',
  events_other: '{{count}} history entries',
  eventsDetail: 'QR code shown, attestation shared, export',
  otherItems_one: 'And {{count}} other upload',
  otherItems_other: 'And {{count}} other uploads',
  calledAt: 'Call on {{time}}',
  sealedAt: 'Sealed on {{time}}',
  onlyOnThisPhone: 'Exists only on this phone',
  awaitingOriginal: 'Will be sent after the original dossier',
  refusals: {
    not_authorised: 'Your account is not allowed to save to the server. Contact your administrator.',
    already_sealed: 'The server holds another seal for this dossier. Contact your administrator.',
    already_superseded: 'The original dossier has already been corrected from another phone.',
    original_not_published: 'The original dossier is not published yet. Sync the phone that sealed it.',
    invalid_content:
      'The server does not accept this content. Update the app, then contact your administrator if it is still refused.',
  },
  deviceOnly: 'Social security and ID document numbers never leave this phone.',
  restore: {
    running: 'Restoring your dossiers',
    runningMessage: 'You can already start a new dossier.',
    interrupted: 'Restore interrupted',
    interruptedMessage: 'Some dossiers may be missing here. It will resume where it stopped.',
    progress_one: '{{fetchedCount}} of {{count}} sealed dossier',
    progress_other: '{{fetchedCount}} of {{count}} sealed dossiers',
    resume: 'Resume',
  },
  storage: {
    learnMore: 'Learn more',
    notSaved: 'Not saved',
    notSavedMessage:
      'Your latest changes could not be saved: the phone may be full. They are kept while Égard stays open. Free some space, then try again. Until then, no dossier can be sealed.',
    unreadable_one: '{{count}} unreadable item',
    unreadable_other: '{{count}} unreadable items',
    unreadableMessage:
      'Some data on this phone is damaged. It has been set aside, and Égard takes the server’s copy if it has one. The other dossiers are intact. Check your latest entries.',
    quarantined: 'Earlier data is unreadable',
    quarantinedMessage:
      'This phone lost the key that protected your dossiers. They have been set aside, and Égard takes the server’s copy. Whatever had not been sent is missing, as are the social security and ID document numbers.',
    dismiss: 'I understand',
  },
};
