import { useServices } from '../context/ServicesContext';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings(): () => Promise<void> {
  const { linking } = useServices();
  return () => linking.openSettings();
}
