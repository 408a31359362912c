// The media process. It outlasts a signal to the whole process group, since the
// server lets its calls finish, and it ends when the server is gone.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

process.title = 'saidso-media';

let engine;

// A send fails only when the server has gone, which `disconnect` deals with.
const send = message => process.send(message, () => {});

async function start(settings) {
  const {startEngine} = await import('./engine.js');
  engine = await startEngine(settings, (bridgeId, event, details) =>
    send({bridgeId, event, details}),
  );
}

process.on('message', async ({requestId, method, values}) => {
  try {
    const methods = {start, ping() {}, ...engine};
    send({requestId, result: await methods[method](...values)});
  } catch ({message, code}) {
    send({requestId, error: {message, code}});
  }
});

process.on('disconnect', async () => {
  await engine?.close();
  process.exit();
});
