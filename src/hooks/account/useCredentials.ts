import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';

interface CredentialActions {
  /** The email is written in the app's language. */
  requestCode(email: string): Promise<void>;
  /** Renews the sign-in of the current account, which `setPassword` can require. */
  confirmIdentity(email: string, code: string): Promise<void>;
  setPassword(password: string): Promise<void>;
}

export function useCredentials(): CredentialActions {
  const { auth } = useServices();
  const { i18n } = useTranslation();
  return {
    requestCode: (email) => auth.requestSignInCode(email, i18n.language === 'en' ? 'en' : 'fr'),
    async confirmIdentity(email, code) {
      await auth.signInWithCode(email, code);
    },
    setPassword: (password) => auth.setPassword(password),
  };
}
