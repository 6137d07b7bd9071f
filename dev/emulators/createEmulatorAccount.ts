import { adminAuth, adminFirestore } from './admin';

export interface Credentials {
  email: string;
  password: string;
}

export interface EmulatorAccount extends Credentials {
  authUid: string;
}

export async function createEmulatorAccount(
  { email, password }: Credentials,
  { hasRole = true } = {},
): Promise<EmulatorAccount> {
  const { uid } = await adminAuth.createUser({ email, password });
  if (hasRole) await adminFirestore.doc(`roles/${uid}`).set({ role: 'nurse' });
  return { authUid: uid, email, password };
}
