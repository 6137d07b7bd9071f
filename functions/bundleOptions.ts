import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/** Deployment uploads functions/ alone: everything that its package.json does not list is bundled. */
export const BUNDLE_OPTIONS = {
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, 'lib/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
} satisfies BuildOptions;
