/** Sign-in and the nurse's role. */
export type AuthService = Record<string, never>;
