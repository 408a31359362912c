import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {transformWithOxc} from 'vite';

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

const exactly = name => new RegExp(`^${name}$`);

/** Builds React Native code for a browser. `shims/<package>.js` replaces that package. */
export const reactNative = ({shims}) => ({
  name: 'react-native',
  enforce: 'pre',
  config: () => ({
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': 'undefined',
    },
    // "use client" means nothing where no server renders.
    build: {rolldownOptions: {checks: {moduleLevelDirective: false}}},
    // A default import of a CommonJS package means what it means to Metro.
    legacy: {inconsistentCjsInterop: true},
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: exactly('react-native'), replacement: 'react-native-web'},
        ...readdirSync(shims, {recursive: true})
          .filter(file => file.endsWith('.js'))
          .map(file => ({
            find: exactly(file.slice(0, -'.js'.length)),
            replacement: join(shims, file),
          })),
      ],
    },
  }),
  // React Native keeps JSX in .js files, where Vite does not look for it.
  transform: {
    filter: {
      id: {
        include: /\.js$/,
        exclude: /node_modules\/(?!@?react-native)/,
      },
      code: /<\/|\/>/,
    },
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
});
