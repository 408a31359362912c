import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import fc from 'fast-check';
import {createFakeLookup} from '../../dev/fakes/lookup.js';
import {openMexicanPlan} from '../../server/adapters/lookup/index.js';
import {scratchFolder} from '../support/scratch.js';

const path = join(scratchFolder(), 'plan.csv');

function open(text) {
  writeFileSync(path, text);
  return openMexicanPlan({path});
}

const OLD_LAYOUT = [
  'POBLACION, NIR, SERIE, NUMERACION_INICIAL, NUMERACION_FINAL, TIPO_RED, MODALIDAD, RAZON_SOCIAL',
  '"COYOACÁN",55,5555,0150,0199,MOVIL,CPP,"UNA, S.A. DE C.V.",',
  '"TLALPAN, CENTRO",55,5555,0100,0149,FIJO,FIJO,"OTRA, S.A.",',
  '',
].join('\r\n');

const NEW_HEADER =
  'ZONA,NUMERACION_INICIAL,NUMERACION_FINAL,OCUPACION,MODALIDAD\n';
const NEW_LAYOUT = `${NEW_HEADER}5,5555550100,5555550149,50,FIJO\n5,5555550150,5555550199,50,MPP\n`;

const PLANS = {
  'the made-up plan': createFakeLookup,
  'the layout until July 2025': () => open(OLD_LAYOUT),
  'the layout since July 2025': () => open(NEW_LAYOUT),
  'a spreadsheet’s copy with no leading zeros, in Latin-1': () =>
    open(Buffer.from(OLD_LAYOUT.replaceAll(',01', ',1'), 'latin1')),
  'a spreadsheet’s copy with semicolons, a title and empty rows': () =>
    open(
      `\ufeffPlan nacional;;\r\n;;\r\n${NEW_LAYOUT.replaceAll(',', ';')};;;;\r\n`,
    ),
  'a spreadsheet’s copy with tabs and grouped digits': () =>
    open(NEW_LAYOUT.replaceAll(',', '\t').replaceAll('5555550', '5,555,550,')),
  'a copy with retyped headings and a repeated row': () =>
    open(
      `${NEW_LAYOUT.replaceAll('NUMERACION_', 'Numeración ')}5,5555550100,5555550120,21,Fíjo.`,
    ),
};

for (const [name, openPlan] of Object.entries(PLANS)) {
  test(`${name} tells landlines from mobiles by whole range`, async () => {
    const lookup = await openPlan();
    for (const [e164, lineType] of [
      ['+525555550099', 'unknown'],
      ['+525555550100', 'landline'],
      ['+525555550149', 'landline'],
      ['+525555550150', 'mobile'],
      ['+525555550199', 'mobile'],
      ['+525555550200', 'unknown'],
      ['+15555550100', 'unknown'],
      ['+5255555501000', 'unknown'],
    ]) {
      assert.equal(lookup.lineTypeOf(e164), lineType, e164);
    }
  });
}

test('a file that cannot be read is refused with the cause', async () => {
  await assert.rejects(
    openMexicanPlan({path: `${path}.gone`}),
    /plan\.csv\.gone cannot be read.*no such file/,
  );
  for (const [text, cause] of [
    ['', /no MODALIDAD column/],
    ['PK\x03\x04\x14\x00', /unzipped/],
    ['NIR,MODALIDAD\n55,FIJO', /no NUMERACION_INICIAL column/],
    [NEW_HEADER, /no number ranges/],
    [
      `${NEW_HEADER}5,5.55555E+09,5.55555E+09,50,FIJO`,
      /Line 2: NUMERACION_INICIAL is "5.55555E\+09"/,
    ],
    [`${NEW_HEADER}5,100,149,50,FIJO`, /Line 2: .* not ten digits/],
    [
      `${NEW_LAYOUT}5,5555550300,5555550200,1,FIJO`,
      /Line 4: The range ends before/,
    ],
    [
      `${NEW_LAYOUT}5,5555550140,5555550141,2,CPP`,
      /Line 4: 5555550140 is listed as both/,
    ],
    [NEW_LAYOUT.slice(0, -2), /Line 3: MODALIDAD is "MP"/],
    [OLD_LAYOUT.slice(0, -6), /Line 3: Quoted field unterminated/],
  ]) {
    await assert.rejects(open(text), cause);
  }
});

test('a damaged file is read or refused in words, and never trips the reader', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(OLD_LAYOUT, NEW_LAYOUT),
      fc.nat(OLD_LAYOUT.length),
      fc.nat(12),
      fc.string({unit: fc.constantFrom(...'",;\n\r\t 09É')}),
      async (text, at, cut, junk) => {
        const [{reason}] = await Promise.allSettled([
          open(text.slice(0, at) + junk + text.slice(at + cut)),
        ]);
        return (
          !reason || /cannot be read\. (Line \d+: |It )/.test(reason.message)
        );
      },
    ),
    {seed: 52, numRuns: 1000},
  ));
