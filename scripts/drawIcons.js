// Draws every icon of the phone and browser apps from one SVG.
import {copyFile, mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {chromium} from 'playwright-core';
import {chromiumPath} from '../test/support/browser.js';

const inProject = path => join(import.meta.dirname, '..', path);
const MARK = inProject('src/resource/images/mark.svg');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Saidso/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];
const XCODE = {info: {author: 'xcode', version: 1}};

const ROUND = '';
const SQUARE = '#ground {rx: 0}';
const GROUND_ONLY = `${SQUARE} #quote {display: none}`;
const quoteOnly = scale =>
  `#ground {display: none} #quote {transform-origin: center; scale: ${scale}}`;

const browser = await chromium.launch({executablePath: chromiumPath()});
const page = await browser.newPage();
const mark = await readFile(MARK, 'utf8');

async function draw(path, size, look) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>body {margin: 0} svg {display: block} ${look}</style>${mark}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({
    path: inProject(path),
    omitBackground: look !== SQUARE,
  });
}

async function describeSet(folder, images) {
  const path = inProject(`${IOS}/${folder}/Contents.json`);
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, `${JSON.stringify({images, ...XCODE}, null, 2)}\n`);
}

async function drawImageSet(name, points, look) {
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `${name}@${scale}x.png`;
    await draw(`${IOS}/${name}.imageset/${filename}`, points * scale, look);
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  await describeSet(`${name}.imageset`, images);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  const drawable = `${ANDROID}/drawable-${density}`;
  await draw(`${launcher}.png`, 48 * scale, ROUND);
  await draw(`${launcher}_background.png`, 108 * scale, GROUND_ONLY);
  // A launcher shows the middle 72 of an adaptive icon's 108 points.
  await draw(`${launcher}_foreground.png`, 108 * scale, quoteOnly(72 / 108));
  await draw(`${drawable}/ic_notification.png`, 24 * scale, quoteOnly(1.6));
  await draw(`${drawable}/launch_mark.png`, 96 * scale, ROUND);
}

// Xcode makes every other size of the app's icon from this one.
await draw(`${IOS}/AppIcon.appiconset/AppIcon.png`, 1024, SQUARE);
await describeSet('AppIcon.appiconset', [
  {
    filename: 'AppIcon.png',
    idiom: 'universal',
    platform: 'ios',
    size: '1024x1024',
  },
]);
await drawImageSet('LaunchMark', 96, ROUND);
await drawImageSet('CallMark', 40, quoteOnly(1.6));

await draw('web/public/icon-192.png', 192, ROUND);
await draw('web/public/icon-512.png', 512, ROUND);
await draw('web/public/icon-maskable-512.png', 512, SQUARE);
await draw('web/public/apple-touch-icon.png', 180, SQUARE);
await copyFile(MARK, inProject('web/public/favicon.svg'));

await browser.close();
