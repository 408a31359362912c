import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {eventually} from './eventually.js';

const running = new Set();
process.on('exit', () => running.forEach(kill => kill()));

/** Runs an outside program that a test talks to. Rejects when it is not installed. */
export async function startPeerProgram(
  command,
  args,
  {cwd, stopSignal = 'SIGKILL'},
) {
  const child = spawn(command, args, {cwd, stdio: ['ignore', 'pipe', 'pipe']});
  await once(child, 'spawn').catch(cause => {
    throw new Error(`This test needs ${command}: see docs/testing.md.`, {
      cause,
    });
  });
  const kill = () => child.kill(stopSignal);
  running.add(kill);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exited = once(child, 'close').then(([code]) => {
    running.delete(kill);
    return code;
  });

  return {
    /** Resolves with the exit code, or null when it was stopped. */
    exited,
    output: () => output,

    /** Like `eventually`, but gives up with the program's output if it exits. */
    async until(probe) {
      const value = await eventually(() => !running.has(kill) || probe());
      if (!running.has(kill) && child.exitCode !== 0) {
        throw new Error(`${command} stopped early:\n${output}`);
      }
      return value;
    },

    async stop() {
      kill();
      await exited;
    },
  };
}
