import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {describe, test} from 'node:test';
import {inProject, readText} from '../../native/project.js';
import {scratchFolder} from '../../support/scratch.js';
import {findLacking} from './hermes.js';
import {hermesc, reactNative} from './tools.js';

const HERMES_SIGNATURE = 'c61fbc03c103191f';

// Each was read: it is behind a test other than `typeof`, or in code that a phone never reaches.
const HARMLESS = {
  '@react-navigation/native': /^REACT_NAVIGATION_DEVTOOLS$/,
  '@reduxjs/toolkit': /^window\.__REDUX_DEVTOOLS/,
  '@tanstack/query-core': /^window\.(add|remove)EventListener$/,
  axios: /^(window\.(location|cookieStore)|ReadableStream)$/,
  debug: /^(navigator\.userAgent|localStorage)$/,
  'libphonenumber-js/es6/findNumbers/Leniency.js': /./,
  react: /^window\.dispatchEvent$/,
  'react-hook-form': /HTML(Form)?Element$/,
  'react-native': /./,
  zod: /^navigator\.userAgent$/,
};

const isHarmless = ({source, name}) =>
  Object.entries(HARMLESS).some(
    ([library, names]) =>
      `${source}/`.includes(`/node_modules/${library}/`) && names.test(name),
  );

async function build(platform) {
  const bundle = join(scratchFolder(), 'main.js');
  await reactNative(
    ...['bundle', '--entry-file', 'index.js', '--platform', platform],
    ...['--dev', 'false', '--minify', 'false', '--max-workers', '1'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );
  return {platform, bundle, map: JSON.parse(readText(`${bundle}.map`))};
}

// Metro shares no work between platforms, so they are built side by side.
const builds = await Promise.all(['ios', 'android'].map(build));

for (const {platform, bundle, map} of builds) {
  describe(`the ${platform} release bundle`, () => {
    test('compiles to Hermes bytecode', async () => {
      await hermesc(
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        `${bundle}.hbc`,
        bundle,
      );
      assert.equal(
        readFileSync(`${bundle}.hbc`).toString('hex', 0, 8),
        HERMES_SIGNATURE,
      );
    });

    test('holds this platform’s calls, and nothing of dev, test, web or server', () => {
      const sources = map.sources.map(source => relative(inProject(), source));
      assert.ok(
        sources.includes(`packages/calls/native/telephony.${platform}.js`),
      );
      const unshipped =
        /^(dev|test|bench|web|server|packages\/calls\/browser)\/|^src\/.*\.web\.js$/;
      assert.deepEqual(
        sources.filter(source => unshipped.test(source)),
        [],
      );
    });

    test('relies on no browser global, and on nothing that Hermes lacks', () => {
      const lacking = findLacking(readText(bundle), map);
      assert.ok(lacking.some(isHarmless));
      assert.deepEqual(
        lacking.filter(use => !isHarmless(use)),
        [],
      );
    });
  });
}
