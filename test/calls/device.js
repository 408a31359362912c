import WebSocket from 'ws';
import {connectHeadlessApp} from '../../dev/headless/index.js';

/**
 * The real call client on a network that a test can break. Its audio is a
 * stand-in that receives packets only on the network that it was offered on.
 */
export async function connectDevice(t, {serverUrl, token}) {
  let network = {};
  const device = {
    audios: [],
    askForMicrophone: async () => {},
    /** Whatever was connected goes quiet, with no close or error. */
    loseNetwork: () => (network = null),
    joinNetwork: () => (network = {}),
  };

  function routeNow() {
    const route = network;
    return () => route !== null && route === network;
  }

  class RoutedSocket extends WebSocket {
    #isRouted = routeNow();

    emit(type, ...values) {
      return this.#isRouted() && super.emit(type, ...values);
    }

    send(data) {
      return this.#isRouted() && super.send(data);
    }
  }

  async function openAudio() {
    await device.askForMicrophone();
    let isRouted;
    let packets = 0;
    const audio = {
      offers: 0,
      isAnswered: false,
      muted: false,
      closed: false,
      async createOffer() {
        isRouted = routeNow();
        packets = 0;
        audio.isAnswered = false;
        return `offer ${++audio.offers}`;
      },
      acceptAnswer: async () => (audio.isAnswered = true),
      packetsReceived: async () =>
        audio.isAnswered && isRouted() ? ++packets : packets,
      isFlowing: () => packets > 0 && isRouted(),
      setMuted: muted => (audio.muted = muted),
      close: () => (audio.closed = true),
    };
    device.audios.push(audio);
    return audio;
  }

  const app = await connectHeadlessApp({
    serverUrl,
    token,
    openAudio,
    WebSocket: RoutedSocket,
  });
  t.after(app.disconnect);
  return Object.assign(device, app);
}
