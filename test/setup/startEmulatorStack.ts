import { startStackForJest } from './startStackForJest';

export default function startEmulatorStack(): Promise<void> {
  return startStackForJest(['backend']);
}
