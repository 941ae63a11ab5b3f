/**
 * Transforms src/ as Metro does: Babel first, then inline requires. A module is
 * then evaluated at its first use, in tests as on a phone.
 */
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { transformSync } = require('@babel/core');
const { createTransformer } = require('babel-jest');
const { inlineRequiresPlugin } = require('metro-transform-plugins');

const babelTransformer = createTransformer();
const transformerSource = readFileSync(module.filename);

module.exports = {
  // The key includes this file, so that a change to it invalidates Jest's cache.
  getCacheKey: (...args) =>
    createHash('sha1')
      .update(babelTransformer.getCacheKey(...args))
      .update(transformerSource)
      .digest('hex'),
  process(sourceText, sourcePath, options) {
    const { code, map } = babelTransformer.process(
      sourceText,
      sourcePath,
      options,
    );
    return transformSync(code, {
      babelrc: false,
      configFile: false,
      inputSourceMap: map,
      sourceMaps: true,
      // Jest's `require` is too slow to call at each use in a loop.
      plugins: [[inlineRequiresPlugin, { memoizeCalls: true }]],
    });
  },
};
