import type { Unsubscribe } from '../../services/device/types';
import { subscribeToForeground } from '../../services/session/subscribeToForeground';
import type { Services } from '../../services/types';

interface SessionListeners {
  onExpired(): void;
  /** Called when the server may have become reachable. */
  onRoleStale(): void;
}

/** Follows the server session of `authUid`. */
export function watchSession(
  services: Services,
  authUid: string,
  { onExpired, onRoleStale }: SessionListeners,
): Unsubscribe {
  const unsubscribers = [
    services.auth.subscribe((serverAuthUid) => {
      if (serverAuthUid !== authUid) onExpired();
    }),
    services.network.subscribe((isConnected) => {
      if (isConnected) onRoleStale();
    }),
    subscribeToForeground(services, onRoleStale),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
