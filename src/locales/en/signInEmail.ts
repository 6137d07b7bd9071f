import type { signInEmail as frenchStrings } from '../fr/signInEmail';

export const signInEmail: typeof frenchStrings = {
  senderName: 'Égard',
  subject: 'Your Égard sign-in code',
  buildBody: (code, lifetimeMinutes) =>
    [
      'Hello,',
      'Here is your code to sign in to Égard:',
      code,
      `It is valid for ${lifetimeMinutes} minutes and works only once. Do not share it with anyone.`,
      'If you did not ask for this code, ignore this message.',
    ].join('\n\n'),
};
