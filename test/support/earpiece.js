// Runs in the page.
function tapRemoteAudio() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(...details) {
      super(...details);
      this.addEventListener('track', ({track}) => {
        const context = new AudioContext({sampleRate: 8000});
        const tap = context.createScriptProcessor(8192, 1, 1);
        window.heard = [];
        tap.onaudioprocess = ({inputBuffer}) =>
          window.heard.push(
            ...inputBuffer
              .getChannelData(0)
              .map(level => Math.round(level * 32767)),
          );
        context
          .createMediaStreamSource(new MediaStream([track]))
          .connect(tap)
          .connect(context.destination);
        // Chromium would collect a node that nothing refers to.
        window.tap = tap;
      });
    }
  };
}

/** Resolves with a function that gives what the page has heard in its latest call, as 8 kHz PCM. */
export async function listenIn(page) {
  await page.addInitScript(tapRemoteAudio);
  await page.reload();
  return async () =>
    Int16Array.from(
      JSON.parse(await page.evaluate(() => JSON.stringify(window.heard))),
    );
}
