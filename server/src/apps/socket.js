import {appMessage, Refusal, SOCKET_UNAUTHORIZED} from '#contract';
import {refusalFor} from '../http/errors.js';

const HELLO_WITHIN_MS = 10000;
const HEARTBEAT_MS = 30000;
const MESSAGES_PER_HEARTBEAT = 600;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

function parse(data) {
  try {
    return appMessage.parse(JSON.parse(data));
  } catch {
    throw new Refusal('invalid', 'That message is not valid.');
  }
}

/** One app's WebSocket: signs it in, then carries its calls and change notices. */
export function serveAppSocket(socket, {accounts, apps, calls, log}) {
  let client;
  let stopListening;
  let lastMessage = Promise.resolve();
  let recentMessages = 0;
  let answeredPing = true;

  const send = message => socket.send(JSON.stringify(message));
  const signOut = () => socket.close(SOCKET_UNAUTHORIZED);
  const helloTimer = setTimeout(
    () => socket.close(POLICY_VIOLATION),
    HELLO_WITHIN_MS,
  );
  const heartbeat = setInterval(() => {
    if (!answeredPing) {
      return socket.terminate();
    }
    answeredPing = false;
    recentMessages = 0;
    socket.ping();
  }, HEARTBEAT_MS);

  function deliver({message, clientId = client.clientId, revoked}) {
    if (revoked?.includes(client.deviceId)) {
      calls.dropClient(client);
      signOut();
    } else if (message && clientId === client.clientId) {
      send(message);
    }
  }

  async function greet({token, clientId}) {
    const identity = await accounts.authenticate(token);
    if (!identity) {
      return signOut();
    }
    if (socket.readyState === socket.OPEN) {
      clearTimeout(helloTimer);
      client = {userId: identity.userId, deviceId: identity.deviceId, clientId};
      stopListening = apps.listen(client.userId, deliver);
      send({type: 'ready', callId: await calls.runningCallId(client.userId)});
      calls.catchUp(client);
    }
  }

  function act(message) {
    if (!client) {
      return message.type === 'hello' ? greet(message) : signOut();
    }
    switch (message.type) {
      case 'hello':
        throw new Refusal('invalid', 'This socket is already signed in.');
      case 'ping':
        return send({type: 'pong'});
      case 'dial':
        return calls.dial(client, message);
      default:
        return calls.instruct(client, message);
    }
  }

  async function receive(data) {
    let message;
    try {
      message = parse(data);
      await act(message);
    } catch (error) {
      const refusal = refusalFor(error);
      send({type: 'refused', request: message?.type ?? null, refusal});
      if (refusal !== error) {
        log.error(
          {err: error, request: message.type},
          'A socket message failed',
        );
        if (message.type === 'hello') {
          socket.close(TRY_AGAIN_LATER);
        }
      }
    }
  }

  socket.on('message', data => {
    recentMessages += 1;
    if (recentMessages > MESSAGES_PER_HEARTBEAT) {
      socket.close(POLICY_VIOLATION);
    } else if (socket.readyState === socket.OPEN) {
      lastMessage = lastMessage.then(() => receive(data));
    }
  });
  socket.on('pong', () => (answeredPing = true));
  socket.on('close', () => {
    clearTimeout(helloTimer);
    clearInterval(heartbeat);
    stopListening?.();
  });
}
