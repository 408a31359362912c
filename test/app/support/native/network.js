import NodeWebSocket from 'ws';
import {
  crash,
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
  sendEvent,
} from './bridge';

/** `sent` holds every request and socket message that left the phone, as text. */
export const network = phoneState(() => ({type: 'wifi', sent: []}));

const sockets = new Set();
const nodeFetch = global.fetch;

function connection() {
  const isConnected = network.type !== 'none';
  return {
    type: network.type,
    isConnected,
    details: isConnected
      ? {isConnectionExpensive: network.type === 'cellular'}
      : null,
    ...(!onIos && {isInternetReachable: isConnected}),
  };
}

/** Moves to 'wifi', 'cellular' or 'none'. Open sockets do not survive it. */
network.switchTo = type => {
  network.type = type;
  sockets.forEach(socket => socket.terminate());
  sendEvent('netInfo.networkStatusDidChange', connection());
};

network.native = nativeModule(
  'RNCNetInfo',
  nativeHalfOf('@react-native-community/netinfo'),
  {
    configure() {},
    getCurrentState: async () => connection(),
  },
);

global.fetch = async (...what) => {
  const request = new Request(...what);
  if (!request.url.startsWith(`${global.testServer.url}/`)) {
    return crash(`The app asked for ${request.url}, which is not its server.`);
  }
  if (network.type === 'none') {
    throw new TypeError('Network request failed');
  }
  const {method, url} = request;
  network.sent.push(`${method} ${url} ${await request.clone().text()}`.trim());
  return nodeFetch(request);
};

global.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    // On a phone an error with no listener is not thrown.
    this.on('error', () => {});
    if (network.type === 'none') {
      this.terminate();
    }
  }

  send(message) {
    network.sent.push(message);
    super.send(message);
  }
};
