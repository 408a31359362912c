import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {test} from 'node:test';
import {filesUnder, matchesIn, readText} from '../../native/project.js';
import {scratchFolder} from '../../support/scratch.js';
import {reactNative} from './tools.js';

const CORE = 'node_modules/react-native';
const {dependencies, project} = JSON.parse(await reactNative('config'));
const libraries = Object.keys(dependencies).map(name => `node_modules/${name}`);
const generated = scratchFolder();
const codegenOf = library =>
  JSON.parse(readText(`${library}/package.json`)).codegenConfig;

// With no codegen to hold them to React Native's interfaces, these are read here.
const handWritten = libraries.filter(library => !codegenOf(library));
const jvmSources = [
  ...handWritten.map(library => `${library}/android`),
  'android/app',
].flatMap(folder => filesUnder(`${folder}/src/main`, /\.(java|kt)$/));

test('autolinking finds both projects, and every native library for both', () => {
  assert.equal(project.android.applicationId, 'app.saidso');
  assert.match(project.ios.xcodeProject.name, /^Saidso\./);
  assert.ok('react-native-callkeep' in dependencies);
  for (const {name, platforms} of Object.values(dependencies)) {
    assert.ok(platforms.android && existsSync(platforms.ios.podspecPath), name);
  }
});

for (const platform of ['ios', 'android']) {
  test(`codegen writes every library’s interface for ${platform}`, async () => {
    const folder = join(generated, platform);
    await reactNative(
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      folder,
    );
    const written = readdirSync(folder, {recursive: true}).join();
    for (const {name, includesGeneratedCode} of libraries
      .map(codegenOf)
      .filter(Boolean)) {
      assert.ok(includesGeneratedCode || written.includes(name), name);
    }
  });
}

test('each Android module implements every method of its generated interface', () => {
  const sources = libraries
    .flatMap(library => filesUnder(`${library}/android`, /\.(java|kt)$/))
    .map(readText);
  const specs = filesUnder(generated, /Native\w+Spec\.java$/);
  assert.ok(specs.length > 0);
  for (const spec of specs) {
    const inherits = new RegExp(`(extends|:)\\s+${basename(spec, '.java')}\\b`);
    const module = sources.filter(source => inherits.test(source)).join();
    const methods = matchesIn([spec], /public abstract .* (\w+)\(/g);
    // Some interfaces are for iOS alone.
    assert.deepEqual(
      methods.filter(name => module && !module.includes(` ${name}(`)),
      [],
      spec,
    );
  }
});

test('every React Native class and header that hand-written native code imports exists', () => {
  const classes = filesUnder(
    `${CORE}/ReactAndroid/src/main/java`,
    /\.(java|kt)$/,
  ).map(path =>
    path.replace(/.*main\/java\/|\.\w+$/g, '').replaceAll('/', '.'),
  );
  const imported = matchesIn(
    jvmSources,
    /^import (com\.facebook\.react[a-z.]*\.[A-Z]\w+)/gm,
  );
  // The build generates these two.
  assert.deepEqual(
    imported.filter(name => !classes.includes(name)),
    [
      'com.facebook.react.PackageList',
      'com.facebook.react.ReactNativeApplicationEntryPoint',
    ],
  );

  const headers = ['React', 'Libraries']
    .flatMap(folder => filesUnder(`${CORE}/${folder}`, /\.h$/))
    .map(path => basename(path));
  const included = matchesIn(
    handWritten.flatMap(library =>
      filesUnder(library, /^(ios\/.*|[^/]*)\.(h|mm?)$/),
    ),
    /^#import <React\/(.*)>/gm,
  );
  assert.deepEqual(
    included.filter(name => !headers.includes(name)),
    [],
  );
});

test('no Android module exports two methods of one name, which would crash at launch', () => {
  for (const path of jvmSources) {
    const names = Array.from(
      readText(path).matchAll(/^\s*@ReactMethod\s+[\w\s]*?(\w+)\(/gm),
      match => match[1],
    );
    assert.deepEqual(names, [...new Set(names)], path);
  }
});
