import type { AccountServices } from './createAccountStore';
import { borrowAccount } from './openAccount';

/** The body of the system's background task. `services` must be the object that the app uses. */
export function runBackgroundSync(services: AccountServices, authUid: string): Promise<void> {
  return borrowAccount(services, authUid, ({ actions }) => actions.syncNow());
}
