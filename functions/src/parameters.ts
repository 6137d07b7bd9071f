import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

// No parameter has a default: a deployment fails until the owner has set each one.

export const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
export const smtpPort = defineInt('SMTP_PORT', { description: '465 for TLS, 587 for STARTTLS' });
export const smtpUser = defineString('SMTP_USER', { description: 'SMTP user name' });
export const smtpPassword = defineSecret('SMTP_PASSWORD');
export const mailFromAddress = defineString('MAIL_FROM_ADDRESS', {
  description: 'Sender address of the sign-in codes',
});
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

export const speechApiUrl = defineString('SPEECH_API_URL', {
  description: 'Full URL of the transcription endpoint, ending in /audio/transcriptions',
});
export const speechModel = defineString('SPEECH_MODEL', { description: 'Model name at the speech provider' });
export const speechApiKey = defineSecret('SPEECH_API_KEY');
