import { isBuiltin } from 'node:module';

import { buildSync } from 'esbuild';

import { functions, hosting } from '../../firebase.json';
import { BUNDLE_OPTIONS } from '../../functions/bundleOptions';
import { dependencies, scripts } from '../../functions/package.json';
import { SERVER_REGION } from '../../src/utils/server/contracts';

const { metafile } = buildSync({ ...BUNDLE_OPTIONS, write: false, metafile: true });

test('the bundle requires exactly the packages of functions/package.json', () => {
  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((modulePath) => !isBuiltin(modulePath))
    .map((modulePath) => modulePath.split('/')[0]);

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(dependencies)));
});

test('the bundle holds nothing from dev/ or test/', () => {
  expect(Object.keys(metafile.inputs).filter((inputPath) => /^(dev|test)\//.test(inputPath))).toEqual([]);
});

test('Cloud Build does not run the build script, whose sources are not uploaded', () => {
  expect(scripts['gcp-build']).toBe('');
});

test('the settings of the emulator are not uploaded', () => {
  expect(functions.ignore).toContain('*.local');
});

test('Hosting rewrites to the region of the functions', () => {
  expect(hosting.rewrites.map((rewrite) => rewrite.function.region)).toEqual([SERVER_REGION, SERVER_REGION]);
});
