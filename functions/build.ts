import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundleOptions';
import { FONT_FILES } from './src/verification/page/fontFiles';

buildSync(BUNDLE_OPTIONS);

for (const { modulePath, urlPath } of FONT_FILES) {
  cpSync(require.resolve(modulePath), path.join(__dirname, '../hosting', urlPath));
}
