import assert from 'node:assert/strict';
import {isIP} from 'node:net';
import {test} from 'node:test';
import fc from 'fast-check';
import {createNegotiator} from '../../../server/adapters/media/negotiator.js';
import {reduceOffer} from '../../../server/adapters/media/webrtcSdp.js';
import {appOffer, damaged, describeAudio, HOST} from './parties.js';

function negotiate() {
  const agreements = [];
  const onAgreed = agreement => agreements.push(agreement);
  return {
    agreements,
    ...createNegotiator({address: HOST, port: 5000, onAgreed}),
  };
}

async function agreementOn(description) {
  const {agreements, answerOffer} = negotiate();
  const answer = await answerOffer(describeAudio(description));
  return {...agreements[0], answer};
}

const versionOf = sdp => Number(/^o=\S+ \d+ (\d+)/m.exec(sdp)[1]);

test('an answer takes the far end’s first G.711 codec and its number for digits', async () => {
  const {answer, codec} = await agreementOn({
    formats: '9 18 8 0 100 96 ',
    attributes: [
      'rtpmap:8 pcma/8000/1',
      'rtpmap:100 telephone-event/16000',
      'rtpmap:96 TELEPHONE-EVENT/8000',
    ],
  });
  assert.equal(codec.name, 'PCMA');
  assert.match(answer, /^m=audio 5000 RTP\/AVP 8 96\r$/m);
});

test('each way of holding is understood and answered', async () => {
  for (const [description, direction, sends, held] of [
    [{}, 'sendrecv', true, false],
    [{attributes: ['sendonly']}, 'recvonly', false, true],
    [{attributes: ['recvonly']}, 'sendonly', true, true],
    [{attributes: ['inactive']}, 'inactive', false, true],
    [{address: '0.0.0.0'}, 'sendrecv', false, true],
  ]) {
    const agreement = await agreementOn(description);
    assert.ok(agreement.answer.includes(`a=${direction}`));
    assert.deepEqual([agreement.sends, agreement.held], [sends, held]);
  }
});

test('other streams are declined in place, also in later offers', async () => {
  const {answerOffer, createOffer} = negotiate();
  const offer = describeAudio().replace(
    'm=audio',
    'm=video 6000 RTP/AVP 97\nm=audio 6002 RTP/SAVP 0\nm=audio',
  );
  for (const sdp of [await answerOffer(offer), await createOffer()]) {
    assert.deepEqual(sdp.match(/^m=\w+ \d+/gm), [
      'm=video 0',
      'm=audio 0',
      'm=audio 5000',
    ]);
  }
});

test('the version rises only when the description changes', async () => {
  const {answerOffer, createOffer} = negotiate();
  const first = await createOffer();
  assert.match(first, /RTP\/AVP 0 8 101/);
  assert.equal(await createOffer(), first);
  assert.equal(
    versionOf(await answerOffer(describeAudio())),
    versionOf(first) + 1,
  );
});

test('a description with no usable audio is refused and changes nothing', async () => {
  const {agreements, answerOffer, acceptAnswer} = negotiate();
  for (const sdp of [
    '',
    describeAudio({formats: '18'}),
    describeAudio({formats: ''}),
    describeAudio({port: 0}),
    describeAudio({port: 70000}),
    describeAudio({address: 'media.invalid'}),
    describeAudio({address: '::1'}),
    describeAudio({attributes: ['rtpmap:0 opus/48000']}),
    describeAudio({attributes: ['x'.repeat(20000)]}),
  ]) {
    await assert.rejects(answerOffer(sdp), /session description/);
    await assert.rejects(acceptAnswer(sdp), /session description/);
  }
  assert.deepEqual(agreements, []);
});

test('a damaged description is refused or gives an address that can be sent to', async () => {
  const sdp = describeAudio({
    attributes: ['rtpmap:0 PCMU/8000', 'ptime:20', 'maxptime:40', 'rtcp:4001'],
  });
  await fc.assert(
    fc.asyncProperty(damaged(sdp), async offer => {
      const {agreements, answerOffer} = negotiate();
      await answerOffer(offer).catch(({message}) =>
        assert.match(message, /session description/),
      );
      for (const {address, port, rtcpPort, packetSamples} of agreements) {
        assert.equal(isIP(address), 4);
        assert.ok([port, rtcpPort].every(value => value > 0 && value < 65536));
        assert.ok(packetSamples >= 80 && packetSamples <= 960);
      }
    }),
    {seed: 1, numRuns: 2000},
  );
});

test('an app’s offer loses every address that it names', async () => {
  const offer = `${await appOffer()}a=candidate:1 1 UDP 1 192.0.2.7 9 typ host\r\na=candidate:2 1 UDP 1 phone.local 9 typ host\r\na=rtcp:9 IN IP4 192.0.2.7\r\n`;
  assert.doesNotMatch(reduceOffer(offer).sdp, /candidate|IN IP/);
});
