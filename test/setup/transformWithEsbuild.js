const { transformSync } = require('esbuild');

/** Jest transformer for the tests that run in plain Node. It does not hoist `jest.mock`. */
module.exports = {
  process(sourceText, sourcePath) {
    const { code, map } = transformSync(sourceText, {
      loader: /\.tsx?$/.exec(sourcePath)?.[0].slice(1) ?? 'js',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcefile: sourcePath,
      sourcemap: true,
    });
    return { code, map };
  },
};
