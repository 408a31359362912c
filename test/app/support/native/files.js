import {basename, dirname} from 'node:path';
import {
  nativeError,
  nativeModule,
  onIos,
  phoneState,
  sendEvent,
} from './bridge';

const HOME = onIos ? '/var/mobile/Saidso' : '/data/user/0/app.saidso';
const DOCUMENTS = `${HOME}/${onIos ? 'Documents' : 'files'}`;
const CACHES = `${HOME}/${onIos ? 'Library/Caches' : 'cache'}`;
const LONGEST_NAME_BYTES = 255;

/** `contents` holds a Buffer by path. Set `full` for a disk with no room. */
export const files = phoneState(() => ({
  contents: new Map(),
  folders: new Set([DOCUMENTS, CACHES]),
  full: false,
}));
files.caches = CACHES;

const downloads = new Map();
const allPaths = () => [...files.folders, ...files.contents.keys()];
const exists = path => allPaths().includes(path);

function existing(path) {
  if (!exists(path)) {
    throw nativeError('ENOENT', `ENOENT: no such file or directory '${path}'`);
  }
  return path;
}

function write(path, bytes) {
  existing(dirname(path));
  if (files.full) {
    throw nativeError('EUNSPECIFIED', 'ENOSPC (No space left on device)');
  }
  if (Buffer.byteLength(basename(path)) > LONGEST_NAME_BYTES) {
    throw nativeError('ENOENT', 'ENAMETOOLONG (File name too long)');
  }
  files.contents.set(path, bytes);
}

function copy(from, to) {
  if (onIos && exists(to)) {
    throw nativeError('ENSCOCOAERRORDOMAIN516', 'The item already exists.');
  }
  write(to, files.contents.get(existing(from)));
}

const describe = path => ({
  path,
  name: basename(path),
  size: files.contents.get(path)?.length ?? 0,
  type: files.folders.has(path) ? 1 : 0,
  mtime: Date.now() / 1000,
});

async function download({jobId, fromUrl, toFile}) {
  downloads.set(jobId, new AbortController());
  const response = await fetch(fromUrl, {signal: downloads.get(jobId).signal});
  const bytes = Buffer.from(await response.arrayBuffer());
  // An error status resolves too, and writes nothing.
  const bytesWritten = response.ok ? bytes.length : 0;
  const result = {jobId, statusCode: response.status, bytesWritten};
  if (response.ok) {
    const contentLength = Number(response.headers.get('content-length') ?? -1);
    sendEvent('DownloadBegin', {...result, contentLength});
    sendEvent('DownloadProgress', {jobId, contentLength, bytesWritten});
    await new Promise(setImmediate);
    write(toFile, bytes);
  }
  return result;
}

files.native = nativeModule('RNFSManager', 'node_modules/react-native-fs', {
  RNFSDocumentDirectoryPath: DOCUMENTS,
  RNFSCachesDirectoryPath: CACHES,
  ...(onIos && {RNFSMainBundlePath: '/var/containers/Saidso.app'}),
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  exists: async path => exists(path),
  writeFile: async (path, base64) => write(path, Buffer.from(base64, 'base64')),
  copyFile: async (from, to) => copy(from, to),
  downloadFile: download,
  stopDownload: jobId => downloads.get(jobId)?.abort(),

  async mkdir(path) {
    for (let folder = path; folder !== '/'; folder = dirname(folder)) {
      files.folders.add(folder);
    }
  },

  async readDir(folder) {
    existing(folder);
    return allPaths()
      .filter(path => dirname(path) === folder)
      .map(describe);
  },

  async unlink(target) {
    existing(target);
    for (const path of allPaths()) {
      if (`${path}/`.startsWith(`${target}/`)) {
        files.contents.delete(path);
        files.folders.delete(path);
      }
    }
  },
});
