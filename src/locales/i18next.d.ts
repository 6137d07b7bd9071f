import 'i18next';

import type { frenchStrings } from './frenchStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof frenchStrings };
  }
}
