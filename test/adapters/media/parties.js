import {once} from 'node:events';
import fc from 'fast-check';
import {
  createVoice,
  everyPacket,
  openNodeAudio,
} from '../../../dev/headless/audio.js';
import {CODECS} from '../../../server/adapters/media/g711.js';
import {buildRtp, parseRtp} from '../../../server/adapters/media/rtp.js';
import {createPortPool} from '../../../server/adapters/media/sockets.js';
import {joinAudio} from '../../support/audio.js';

export const HOST = '127.0.0.1';

export const describeAudio = ({
  address = HOST,
  port = 4000,
  formats = '0 101',
  attributes = ['rtpmap:101 telephone-event/8000'],
} = {}) =>
  [
    'v=0',
    `o=- 1 1 IN IP4 ${HOST}`,
    's=-',
    `c=IN IP4 ${address}`,
    't=0 0',
    `m=audio ${port} RTP/AVP ${formats}`,
    ...attributes.map(attribute => `a=${attribute}`),
    '',
  ].join('\r\n');

export const portIn = sdp => Number(/^m=audio (\d+)/m.exec(sdp)[1]);

const audioOf = (packets, codec) =>
  joinAudio(
    packets
      .filter(({payloadType}) => payloadType === codec.payloadType)
      .map(({payload}) => codec.decode(payload)),
  );

/** A carrier's RTP end, which sends nothing until it first speaks. */
export async function joinFarEnd(
  t,
  bridge,
  {codec = CODECS.PCMU, ...description} = {},
) {
  const {rtp, rtcp} = await createPortPool(HOST)();
  const voice = createVoice();
  const packets = [];
  const reports = [];
  let stop;
  rtp.on('message', bytes => packets.push(parseRtp(bytes)));
  rtcp.on('message', bytes => reports.push(bytes));
  t.after(() => {
    stop?.();
    rtp.close();
    rtcp.close();
  });

  const offer = changes =>
    bridge.negotiator.answerOffer(
      describeAudio({port: rtp.address().port, ...description, ...changes}),
    );
  const bridgePort = portIn(await offer());
  const send = bytes => rtp.send(bytes, bridgePort, HOST);
  const sendNext = count =>
    send(
      buildRtp({
        payloadType: codec.payloadType,
        sequence: count,
        timestamp: count * 160,
        ssrc: 7,
        payload: codec.fromMulaw(voice.nextPayload()),
      }),
    );

  return {
    packets,
    reports,
    bridgePort,
    offer,
    send,
    heard: () => audioOf(packets, codec),
    say(pcm) {
      stop ??= everyPacket(sendNext);
      return voice.say(pcm);
    },
  };
}

/** An app's WebRTC end, once the bridge has it connected. */
export async function joinApp(t, bridge) {
  const {say, nextPayload} = createVoice();
  const packets = [];
  const audio = openNodeAudio({
    nextPayload,
    onRtp: packet => packets.push(packet),
  });
  t.after(audio.close);
  const connected = once(bridge, 'appConnected');
  await audio.acceptAnswer(await bridge.connectApp(await audio.createOffer()));
  await connected;
  return {
    say,
    packets,
    close: audio.close,
    heard: () => audioOf(packets, CODECS.PCMU),
  };
}

export async function appOffer() {
  const audio = openNodeAudio(createVoice());
  const offer = await audio.createOffer();
  audio.close();
  return offer;
}

const edit = fc.tuple(
  fc.nat(),
  fc.nat(8),
  fc.oneof(fc.string(), fc.constantFrom('', ' ', '\r\n', '0', '99999', '\0')),
);

/** Generates the text with a few stretches replaced. */
export const damaged = text =>
  fc.array(edit, {minLength: 1, maxLength: 3}).map(edits =>
    edits.reduce((result, [position, length, insert]) => {
      const at = position % result.length;
      return result.slice(0, at) + insert + result.slice(at + length);
    }, text),
  );
