import { useSessionState } from './useSession';

/** False when the role is revoked: the nurse can then only read and export her records. */
export function useCanEdit(): boolean {
  const state = useSessionState();
  return state.status === 'signed_in' && state.session.hasRole;
}
