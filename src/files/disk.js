import RNFS from 'react-native-fs';

const PROGRESS_INTERVAL_MS = 200;

export const fileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Removes a file or a whole folder, if it is there. */
export async function removePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export const listFolder = async path =>
  (await RNFS.exists(path)) ? RNFS.readDir(path) : [];

function transfer({url, path, signal, onProgress}) {
  return new Promise((resolve, reject) => {
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten}) => onProgress?.(bytesWritten),
      // iOS reports progress only to a caller that also listens for the start.
      begin: () => onProgress?.(0),
      // iOS leaves the promise pending when it could resume a broken transfer.
      resumable: reject,
    });
    signal?.addEventListener('abort', () => RNFS.stopDownload(jobId));
    promise.then(resolve, reject);
  });
}

/** Streams `url` into `path`, and leaves nothing there unless all of it came. */
export async function fetchToFile({bytes, ...request}) {
  const {path, signal} = request;
  const result = signal?.aborted
    ? null
    : await transfer(request).catch(() => null);
  const whole =
    result?.statusCode === 200 &&
    result.bytesWritten === (bytes ?? result.bytesWritten);
  if (!whole || signal?.aborted) {
    await removePath(path);
    throw new Error(
      'The download stopped. Check your connection and free space, then try again.',
    );
  }
}
