import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {test} from 'node:test';
import {DOMParser} from '@xmldom/xmldom';
import {
  APP_SOURCES,
  filesUnder,
  inProject,
  matchesIn,
  readText,
} from './project.js';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const KOTLIN = filesUnder(MAIN, /\.kt$/);
const NEEDS_CONSENT =
  /_CONTACTS|RECORD_AUDIO|NOTIFICATIONS|CAMERA|LOCATION|STORAGE|READ_MEDIA|CALL_PHONE|CALL_LOG|READ_PHONE|_SMS|BLUETOOTH_/;

const parse = path =>
  new DOMParser().parseFromString(readText(path).trim(), 'text/xml');
const elements = (tag, path = MANIFEST) =>
  Array.from(parse(path).getElementsByTagName(tag));
const value = (element, name) => element.getAttribute(`android:${name}`);
const shortName = element => value(element, 'name').split('.').at(-1);

const permissions = isRemoved =>
  elements('uses-permission')
    .filter(element => element.hasAttribute('tools:node') === isRemoved)
    .map(shortName);

test('with its libraries’ manifests merged, the app can ask for just what its code asks for', () => {
  const fromLibraries = Object.keys(
    JSON.parse(readText('package.json')).devDependencies,
  )
    .filter(name => /react-native-/.test(name))
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(inProject(path)))
    .flatMap(path => elements('uses-permission', path).map(shortName));
  const merged = [...new Set([...permissions(false), ...fromLibraries])].filter(
    name => !permissions(true).includes(name),
  );
  assert.deepEqual(
    merged.filter(name => NEEDS_CONSENT.test(name)).sort(),
    [
      ...matchesIn(APP_SOURCES, /\bANDROID\.(\w+)/g),
      ...matchesIn(APP_SOURCES, /(requestNotifications)/g).map(
        () => 'POST_NOTIFICATIONS',
      ),
    ].sort(),
  );
});

test('the service declares each foreground type that it uses, with its permission', () => {
  const used = matchesIn(KOTLIN, /FOREGROUND_SERVICE_TYPE_(\w+)/g);
  const service = elements('service').find(
    each => shortName(each) === 'CallsService',
  );
  const declared = value(service, 'foregroundServiceType')
    .replace(/[A-Z]/g, '_$&')
    .toUpperCase();
  assert.deepEqual(declared.split('|'), used);
  for (const needed of [
    ...used.map(type => `FOREGROUND_SERVICE_${type}`),
    'MANAGE_OWN_CALLS',
  ]) {
    assert.ok(permissions(false).includes(needed), needed);
  }
});

test('every class and resource that the project names exists', () => {
  for (const name of matchesIn([MANIFEST], /android:name="\.([\w.]+)"/g)) {
    assert.ok(
      KOTLIN.includes(
        `${MAIN}/java/app/saidso/${name.replaceAll('.', '/')}.kt`,
      ),
      name,
    );
  }
  const xml = filesUnder(MAIN, /\.xml$/);
  const defined = [
    ...filesUnder(`${MAIN}/res`, /\./).map(path =>
      path.replace(/.*res\/([a-z]+).*\/(\w+)\..*/, '$1/$2'),
    ),
    ...['string', 'color', 'style'].flatMap(tag =>
      xml
        .flatMap(path => elements(tag, path))
        .map(each => `${tag}/${each.getAttribute('name')}`),
    ),
  ];
  const named = [
    // AppCompat brings those that start with abc_.
    ...matchesIn(xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...matchesIn(KOTLIN, /\bR\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('Kotlin and JavaScript use the same names for the app, the service and its statuses', () => {
  const driver = ['packages/calls/native/foregroundService.android.js'];
  assert.deepEqual(
    matchesIn(driver, /'([A-Z_]+)'/g),
    matchesIn(KOTLIN, /^ {2}([A-Z_]+),$/gm),
  );
  assert.deepEqual(
    [
      JSON.parse(readText('app.json')).name,
      ...matchesIn(driver, /(SaidsoCalls\w*)/g),
    ],
    matchesIn(KOTLIN, /"(Saidso\w*)"/g),
  );
});

test('recordings stay out of backups and transfers, and only a debug build may use HTTP', () => {
  const [application] = elements('application');
  assert.equal(value(application, 'allowBackup'), 'false');
  assert.equal(
    value(application, 'usesCleartextTraffic'),
    '${usesCleartextTraffic}',
  );
  const rules = `${MAIN}/res/${value(application, 'dataExtractionRules').slice(1)}.xml`;
  const excluded = elements('exclude', rules).map(
    rule => `${rule.parentNode.tagName} ${rule.getAttribute('domain')}`,
  );
  for (const way of ['cloud-backup', 'device-transfer']) {
    assert.ok(
      excluded.includes(`${way} file`) && excluded.includes(`${way} database`),
      way,
    );
  }
});
