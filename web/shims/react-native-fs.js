import {locate, openFile, openFolder} from '../privateFiles.js';

const running = new Map();
let lastJobId = 0;

async function writeStream(path, stream) {
  const handle = await openFile(path, {create: true});
  await stream.pipeTo(await handle.createWritable());
}

async function download({fromUrl, toFile, progress, progressInterval}, signal) {
  const response = await fetch(fromUrl, {signal, cache: 'no-store'});
  let bytesWritten = 0;
  let reportedAt = 0;
  const counter = new TransformStream({
    transform(chunk, controller) {
      bytesWritten += chunk.byteLength;
      if (Date.now() - reportedAt >= progressInterval) {
        reportedAt = Date.now();
        progress({bytesWritten});
      }
      controller.enqueue(chunk);
    },
  });
  if (response.ok) {
    await writeStream(toFile, response.body.pipeThrough(counter));
  }
  return {statusCode: response.status, bytesWritten};
}

export default {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',

  async mkdir(path) {
    await openFolder(path, {create: true});
  },

  // Opening a folder as a file fails with a mismatch, which shows it is there.
  exists: path =>
    openFile(path).then(
      () => true,
      error => error.name === 'TypeMismatchError',
    ),

  async readDir(path) {
    const entries = [];
    for await (const [name, handle] of await openFolder(path)) {
      const size = handle.kind === 'file' ? (await handle.getFile()).size : 0;
      entries.push({name, path: `${path}/${name}`, size});
    }
    return entries;
  },

  async unlink(path) {
    const {folder, name} = await locate(path);
    await folder.removeEntry(name, {recursive: true});
  },

  writeFile: (path, text) => writeStream(path, new Blob([text]).stream()),

  async copyFile(from, to) {
    const file = await (await openFile(from)).getFile();
    await writeStream(to, file.stream());
  },

  downloadFile(options) {
    const jobId = ++lastJobId;
    const stopper = new AbortController();
    running.set(jobId, stopper);
    return {
      jobId,
      promise: download(options, stopper.signal).finally(() =>
        running.delete(jobId),
      ),
    };
  },

  stopDownload: jobId => running.get(jobId)?.abort(),
};
