import {readdir, readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const MODULE = 'virtual:fonts';

// Latin with its accents, punctuation, currencies and the minus sign. The
// system's font draws every other script.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x300, 0x308],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
];
const TEXT = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({length: last - first + 1}, (_, offset) => first + offset),
);

async function filesIn(folder, extension) {
  const names = await readdir(folder, {recursive: true});
  return names
    .filter(name => name.endsWith(extension))
    .map(name => join(folder, name));
}

async function iconsNamedIn(folder) {
  const files = await filesIn(folder, '.js');
  const sources = await Promise.all(files.map(file => readFile(file, 'utf8')));
  const words = new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const glyphs = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => words.has(name)),
  );
}

/**
 * Cuts the phones' 2.4 MB of fonts down to what `source` uses. `virtual:fonts`
 * exports `fontUrls` by family and the `glyphs` of the icons that were kept.
 */
export const smallFonts = ({source}) => ({
  name: 'small-fonts',
  resolveId: id => (id === MODULE ? `\0${MODULE}` : null),
  async load(id) {
    if (id !== `\0${MODULE}`) {
      return null;
    }
    const emit = async (file, codePoints) => {
      const family = basename(file, '.ttf');
      const reference = this.emitFile({
        type: 'asset',
        name: `${family}.woff2`,
        source: await subsetFont(
          await readFile(file),
          String.fromCodePoint(...codePoints),
          {targetFormat: 'woff2'},
        ),
      });
      return [family, `/${this.getFileName(reference)}`];
    };

    const glyphs = await iconsNamedIn(source);
    const textFonts = await filesIn(source, '.ttf');
    const urls = await Promise.all([
      ...textFonts.map(file => emit(file, TEXT)),
      emit(
        require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
        Object.values(glyphs),
      ),
    ]);
    return `export const glyphs = ${JSON.stringify(glyphs)};
      export const fontUrls = ${JSON.stringify(Object.fromEntries(urls))};`;
  },
});
