import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {test} from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import {scratchFolder} from '../support/scratch.js';
import {
  APP_SOURCES,
  filesUnder,
  inProject,
  matchesIn,
  readText,
} from './project.js';

const PROJECT = 'ios/Saidso.xcodeproj/project.pbxproj';
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const info = plist.parse(readText('ios/Saidso/Info.plist'));
const {objects} = xcode.project(inProject(PROJECT)).parseSync().hash.project;

const builtIn = phase =>
  Object.values(objects[`PBX${phase}BuildPhase`])[0].files.map(({value}) =>
    join(
      'ios',
      objects.PBXFileReference[
        objects.PBXBuildFile[value].fileRef
      ].path.replaceAll('"', ''),
    ),
  );

test('each permission that the code asks for has its handler and its reason, and no other is promised', () => {
  const asked = matchesIn(APP_SOURCES, /\bIOS\.(\w+)/g).map(
    name => name[0] + name.slice(1).toLowerCase(),
  );
  const [handlers] = matchesIn(
    ['ios/Podfile'],
    /^setup_permissions\(\[(.*)\]\)/gm,
  );
  assert.deepEqual(handlers.match(/\w+/g), [...asked, 'Notifications']);

  const explained = Object.entries(info)
    .filter(
      ([key, text]) =>
        key.endsWith('UsageDescription') && !text.startsWith('Saidso never'),
    )
    .map(([key]) => key.replace(/^NS|UsageDescription$/g, ''));
  // iOS asks about the local network by itself.
  assert.deepEqual(explained, [...asked, 'LocalNetwork'].sort());
});

test('calls and playback go on in the background, and saidso:// opens the app', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio', 'voip']);
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['saidso']);
});

test('Xcode builds every Swift file, and finds every resource, image and font', () => {
  assert.deepEqual(
    builtIn('Sources').sort(),
    filesUnder('ios/Saidso', /\.swift$/).sort(),
  );
  const images = filesUnder('ios/Saidso', /set\/Contents\.json$/).flatMap(
    path =>
      JSON.parse(readText(path)).images.map(({filename}) =>
        join(dirname(path), filename),
      ),
  );
  const resources = builtIn('Resources');
  assert.ok(resources.includes('ios/Saidso/PrivacyInfo.xcprivacy'));
  assert.deepEqual(
    [...resources, ...images].filter(path => !existsSync(inProject(path))),
    [],
  );

  const fonts = filesUnder('src/resource/fonts', /\.ttf$/);
  assert.deepEqual(
    fonts.filter(path => !resources.includes(path)),
    [],
  );
  assert.deepEqual(
    info.UIAppFonts,
    [...fonts, ...filesUnder(ICON_FONTS, /\.ttf$/)]
      .map(path => basename(path))
      .sort(),
  );
});

test('the app has the package’s version', () => {
  assert.deepEqual(matchesIn([PROJECT], /MARKETING_VERSION = (.*);/g), [
    JSON.parse(readText('package.json')).version,
  ]);
});

test('a release stops unless its server is HTTPS, and loses the exception for local networks', () => {
  const root = scratchFolder();
  mkdirSync(join(root, 'ios'));
  writeFileSync(join(root, 'plutil'), '#!/bin/sh\necho "$@"', {mode: 0o755});

  function build(CONFIGURATION, serverUrl) {
    writeFileSync(join(root, '.env'), `SAIDSO_SERVER_URL=${serverUrl}\n`);
    const {status, stdout} = spawnSync(
      'sh',
      [inProject('ios/secureRelease.sh')],
      {
        encoding: 'utf8',
        env: {
          CONFIGURATION,
          PATH: `${root}:${process.env.PATH}`,
          SRCROOT: join(root, 'ios'),
          SAIDSO_SERVER_HOST: 'calls.example.com',
        },
      },
    );
    return [status, stdout.includes('NSAllowsLocalNetworking -bool NO')];
  }

  assert.deepEqual(build('Debug', 'http://127.0.0.1:8080'), [0, false]);
  assert.deepEqual(build('Release', 'http://calls.example.com'), [1, false]);
  assert.deepEqual(build('Release', 'https://moved.example.com'), [1, false]);
  assert.deepEqual(build('Release', 'https://calls.example.com'), [0, true]);
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
