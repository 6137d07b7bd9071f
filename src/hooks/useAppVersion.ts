import { useServices } from '../context/ServicesContext';

export function useAppVersion(): string {
  return useServices().config.appVersion;
}
