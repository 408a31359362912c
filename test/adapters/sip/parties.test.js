import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CALLER, LINE, trunkWithPeer, USER} from '../../support/sipPeer.js';

const at = number => `<sip:${number}@carrier.example>`;
const from = address => ({From: `${address};tag=far`});
const withheld = {from: null};
const forwarded = {divertedFrom: [USER]};

const CASES = {
  'a plain call': [{}, {}],
  'numbers without their country code': [
    {...from(at('4165550123')), uri: 'sip:16285550100@saidso.example'},
    {from: '4165550123', to: '16285550100'},
  ],
  'tel: URIs': [
    {
      ...from('<tel:+1-416-555-0123;verstat=TN-Validation-Passed>'),
      uri: `tel:${LINE}`,
    },
    {},
  ],
  'escapes and parameters in the number': [
    {
      ...from(at('%2B14165550123;cpc=ordinary')),
      uri: `sip:${LINE};npdi;rn=+16280000000@saidso.example;user=phone`,
    },
    {},
  ],
  'a caller with a name and no number': [
    from(at('reception')),
    {from: 'reception'},
  ],
  'a caller with no user at all': [from('<sip:carrier.example>'), withheld],
  'an anonymous caller': [
    from('"Anonymous" <sip:anonymous@anonymous.invalid>'),
    withheld,
  ],
  'a restricted caller whom the carrier names': [
    {...from(at('Restricted')), 'P-Asserted-Identity': at(CALLER)},
    withheld,
  ],
  'a caller who asks for privacy': [
    {Privacy: 'id;critical', 'P-Asserted-Identity': at(CALLER)},
    withheld,
  ],
  'privacy in the older header': [
    {'Remote-Party-ID': `${at(CALLER)};privacy=full`},
    withheld,
  ],
  'an asserted identity': [
    {
      ...from(at('+12125550199')),
      Privacy: 'none',
      'P-Asserted-Identity': `"Lee, <Sam>" ${at('sam')}, <tel:${CALLER}>`,
    },
    {},
  ],
  'the forwarder as the asserted identity': [
    {'P-Asserted-Identity': at(USER), Diversion: at(USER)},
    forwarded,
  ],
  'two diversions': [
    {
      Diversion: `${at(USER)};reason=unconditional, "Desk, front" <tel:2125550199>;reason=no-answer`,
    },
    {divertedFrom: [USER, '2125550199']},
  ],
  'History-Info': [
    {
      'History-Info': `<sip:${USER}@carrier.example?Reason=SIP%3Bcause%3D302>;index=1, <sip:6285550100@saidso.example;cause=302>;index=1.1`,
    },
    forwarded,
  ],
  'History-Info that names only the line': [
    {'History-Info': `${at(LINE)};index=1`},
    {},
  ],
  'both headers': [
    {Diversion: at(USER), 'History-Info': `${at('4155550100')};index=1`},
    forwarded,
  ],
  'the forwarder still in To': [{To: at(USER)}, {}],
  'the line only in To': [{uri: 'sip:s@saidso.example'}, {}],
  'a call to our numeric account name': [
    {uri: 'sip:100200300@saidso.example'},
    {},
  ],
  'the line only in P-Called-Party-ID': [
    {uri: 'sip:saidso.example', To: at(USER), 'P-Called-Party-ID': at(LINE)},
    {},
  ],
};

for (const [name, [invite, expected]] of Object.entries(CASES)) {
  test(`the parties are read from ${name}`, async t => {
    const {offered} = await trunkWithPeer(t, {
      url: address => `sip:100200300:secret@${address}`,
      register: false,
    });
    const {leg} = await offered(invite);
    assert.deepEqual(
      {from: leg.from, to: leg.to, divertedFrom: leg.divertedFrom},
      {from: CALLER, to: LINE, divertedFrom: [], ...expected},
    );
  });
}
