/** The texts of the iOS permission prompts. Android shows none, so the screens give the reason first. */
export const PERMISSION_TEXTS = {
  fr: {
    NSCameraUsageDescription:
      'Égard lit la pièce d’identité sur ce téléphone pour préremplir le dossier. La photo n’est ni conservée ni envoyée.',
    NSMicrophoneUsageDescription:
      'Égard enregistre votre dictée du contexte pour la transcrire. L’enregistrement est effacé une fois transcrit.',
    NSLocationWhenInUseUsageDescription:
      'Égard relève une seule fois la position de l’intervention pour l’inscrire au dossier.',
    NSFaceIDUsageDescription: 'Égard utilise Face ID pour déverrouiller vos dossiers.',
  },
  en: {
    NSCameraUsageDescription:
      'Égard reads the ID document on this phone to prefill the dossier. The photo is not kept and not sent.',
    NSMicrophoneUsageDescription:
      'Égard records your dictation of the context to transcribe it. The recording is deleted once transcribed.',
    NSLocationWhenInUseUsageDescription:
      'Égard takes the position of the intervention once, to record it in the dossier.',
    NSFaceIDUsageDescription: 'Égard uses Face ID to unlock your dossiers.',
  },
};

/**
 * Added by the Expo template, a config plugin or a library's manifest, and never used by the app.
 * DETECT_SCREEN_CAPTURE is unused too, but must stay: expo-screen-capture registers a callback that
 * requires it as soon as it loads.
 */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_SETTINGS',
];
