import { startStackForJest } from './startStackForJest';

export default function startE2eStack(): Promise<void> {
  return startStackForJest(['backend', 'preview']);
}
