import {rm} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {build} from 'vite';

const project = join(import.meta.dirname, '../..');
const VARIANTS = ['carrier', 'memory', 'release'];

const enterThrough = variant => ({
  name: 'development-entry',
  enforce: 'pre',
  load: id =>
    id === join(project, 'web/main.js')
      ? `import '../dev/web/${variant}.js';`
      : null,
});

/**
 * Builds the browser app into `outDir`.
 *
 * - `carrier`: real calls, the approving store, and the test carrier as the phone's dialer.
 * - `memory`: simulated calls and the approving store.
 * - `release`: what `saidso serve` ships.
 */
export async function buildWebApp({outDir, variant = 'carrier'}) {
  if (!VARIANTS.includes(variant)) {
    throw new Error(`The variant must be one of ${VARIANTS.join(', ')}.`);
  }
  // The service worker would cache every earlier build's scripts as well.
  await rm(join(outDir, 'assets'), {recursive: true, force: true});
  await build({
    configFile: join(project, 'vite.config.js'),
    mode: variant === 'release' ? 'production' : variant,
    logLevel: 'warn',
    build: {outDir: resolve(outDir), emptyOutDir: false},
    plugins: variant === 'release' ? [] : [enterThrough(variant)],
  });
}

if (process.argv[1] === import.meta.filename) {
  const [outDir = '.dev/web', variant] = process.argv.slice(2);
  await buildWebApp({outDir, variant});
}
