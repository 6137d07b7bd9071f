import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from './package.json';
import { FONT_FILES } from './src/verification/page/fontFiles';

// Deployment uploads functions/ alone: everything that its package.json does not list is bundled.
buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, 'lib/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});

for (const { modulePath, urlPath } of FONT_FILES) {
  cpSync(require.resolve(modulePath), path.join(__dirname, '../hosting', urlPath));
}
