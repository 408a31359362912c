import {once} from 'node:events';
import {chmod, rm} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {join, relative} from 'node:path';
import {json} from 'node:stream/consumers';
import {OperatorError} from './OperatorError.js';

// A socket's path may be only about 100 bytes, so commands run from the data folder.
const socketPathOf = dataDir =>
  `./${relative(process.cwd(), join(dataDir, 'control.sock'))}`;

async function connectTo(dataDir) {
  const socket = connect(socketPathOf(dataDir));
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes(error.code)) {
      return null;
    }
    throw new OperatorError(
      `The server of SAIDSO_DATA_DIR cannot be reached (${error.code}). Run this as the server’s user.`,
    );
  }
}

export async function isServing(dataDir) {
  return Boolean((await connectTo(dataDir))?.destroy());
}

/** Runs one of the server's operator commands and resolves with its result. */
export async function askServer(dataDir, command, input) {
  const socket = await connectTo(dataDir);
  if (!socket) {
    throw new OperatorError(
      `No server is running on SAIDSO_DATA_DIR (${dataDir}). Start it with "saidso serve".`,
    );
  }
  const {result, problem} = await json(
    socket.end(JSON.stringify({command, input})),
  );
  if (problem) {
    throw new OperatorError(problem);
  }
  return result;
}

/** Offers `commands` to whoever may open the data folder. Resolves with a function that stops. */
export async function serveCommands(dataDir, commands) {
  const server = createServer({allowHalfOpen: true}, async socket => {
    socket.on('error', () => socket.destroy());
    try {
      const {command, input} = await json(
        socket.iterator({destroyOnReturn: false}),
      );
      socket.end(JSON.stringify({result: await commands[command](input)}));
    } catch (error) {
      socket.end(JSON.stringify({problem: error.message || error.code}));
    }
  });
  const path = socketPathOf(dataDir);
  await rm(path, {force: true});
  await once(server.listen(path), 'listening');
  await chmod(path, 0o600);
  return () => server.close();
}
