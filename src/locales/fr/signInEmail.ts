/** The email that carries a sign-in code. The code stays out of the subject, which a locked phone shows. */
export const signInEmail = {
  senderName: 'Égard',
  subject: 'Votre code de connexion Égard',
  buildBody: (code: string, lifetimeMinutes: number): string =>
    [
      'Bonjour,',
      'Voici votre code de connexion à Égard\u00a0:',
      code,
      `Il est valable ${lifetimeMinutes} minutes et ne sert qu’une fois. Ne le communiquez à personne.`,
      'Si vous n’avez pas demandé ce code, ignorez ce message.',
    ].join('\n\n'),
};
