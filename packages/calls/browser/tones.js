/* eslint-env browser */
const SAMPLE_RATE = 24000;
const FADE_SEC = 0.01;

const chime = (hertz, atSec) => ({hertz, atSec, lengthSec: 0.6, decay: 7});
const burr = hertz => ({hertz, atSec: 0, lengthSec: 2, decay: 0});

const TONES = {
  ringtone: {
    loopSec: 3,
    volume: 0.25,
    notes: [0, 0.8].flatMap(start =>
      [659, 831, 988].map((hertz, index) => chime(hertz, start + index * 0.16)),
    ),
  },
  // North America's audible ring.
  ringback: {loopSec: 6, volume: 0.06, notes: [burr(440), burr(480)]},
};

function render({loopSec, volume, notes}) {
  const buffer = new AudioBuffer({
    length: loopSec * SAMPLE_RATE,
    sampleRate: SAMPLE_RATE,
  });
  const samples = buffer.getChannelData(0);
  for (const {hertz, atSec, lengthSec, decay} of notes) {
    const start = Math.round(atSec * SAMPLE_RATE);
    for (let index = 0; index < lengthSec * SAMPLE_RATE; index += 1) {
      const sec = index / SAMPLE_RATE;
      const fade = Math.min(1, sec / FADE_SEC, (lengthSec - sec) / FADE_SEC);
      samples[start + index] +=
        volume *
        fade *
        Math.exp(-decay * sec) *
        Math.sin(2 * Math.PI * hertz * sec);
    }
  }
  return buffer;
}

/** Returns a function that loops the named tone, or none for null. */
export function createTonePlayer() {
  let playing = null;
  let context = null;

  return function play(name) {
    if (name === playing) {
      return;
    }
    playing = name;
    context?.close();
    context = name && new AudioContext();
    if (context) {
      const source = new AudioBufferSourceNode(context, {
        buffer: render(TONES[name]),
        loop: true,
      });
      source.connect(context.destination);
      source.start();
    }
  };
}
