const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const babel = require('@babel/core');
const sucrase = require('sucrase');

// Only React Native's own files use Flow syntax that needs Babel. Sucrase
// compiles the rest many times faster.
const NEEDS_BABEL = /node_modules\/(@react-native|react-native)\//;
const ownSource = readFileSync(__filename);

module.exports = {
  // The same for iOS and Android, which therefore compile each file once.
  getCacheKey: (source, filename) =>
    createHash('sha1')
      .update(ownSource)
      .update(filename)
      .update(source)
      .digest('hex'),

  process(source, filename) {
    if (NEEDS_BABEL.test(filename)) {
      return babel.transformSync(source, {filename, retainLines: true});
    }
    const syntax = filename.endsWith('.js') ? ['flow'] : ['typescript'];
    return sucrase.transform(source, {
      filePath: filename,
      jsxRuntime: 'automatic',
      production: true,
      disableESTransforms: true,
      transforms: [
        ...syntax,
        ...(filename.endsWith('.ts') ? [] : ['jsx']),
        'imports',
        'jest',
      ],
    });
  },
};
