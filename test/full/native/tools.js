import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {inProject} from '../../native/project.js';

const HERMES_FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

const tool =
  path =>
  async (...options) =>
    (
      await promisify(execFile)(inProject('node_modules', path), options, {
        cwd: inProject(),
        maxBuffer: 1e8,
      })
    ).stdout;

export const reactNative = tool('.bin/react-native');
export const hermesc = tool(`hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`);
