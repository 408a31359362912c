const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {Script} = require('node:vm');
const babel = require('@babel/core');
const sucrase = require('sucrase');

const REACT_NATIVE = /node_modules\/(@react-native|react-native)\//;
const ownSource = readFileSync(__filename);

function withSucrase(source, filename, options) {
  const syntax = filename.endsWith('.js') ? ['flow'] : ['typescript'];
  return sucrase.transform(source, {
    filePath: filename,
    jsxRuntime: 'automatic',
    production: true,
    transforms: [
      ...syntax,
      ...(filename.endsWith('.ts') ? [] : ['jsx']),
      'imports',
      'jest',
    ],
    ...options,
  });
}

// Sucrase is many times faster than Babel, but lacks Flow's newer syntax.
function compileReactNative(source, filename) {
  try {
    const compiled = withSucrase(source, filename);
    // It passes some of that syntax through, which only a parser notices.
    return new Script(compiled.code) && compiled;
  } catch {
    return babel.transformSync(source, {filename, retainLines: true});
  }
}

module.exports = {
  // The same for iOS and Android, which therefore compile each file once.
  getCacheKey: (source, filename) =>
    createHash('sha1')
      .update(ownSource)
      .update(filename)
      .update(source)
      .digest('hex'),

  process: (source, filename) =>
    REACT_NATIVE.test(filename)
      ? compileReactNative(source, filename)
      : withSucrase(source, filename, {disableESTransforms: true}),
};
