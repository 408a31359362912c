import {addAbortListener} from 'node:events';

/** Settles as `promise` does, or with the reason of `signal` if that comes first. */
export function unlessAborted(promise, signal) {
  let watch;
  return new Promise((resolve, reject) => {
    watch = addAbortListener(signal, () => reject(signal.reason));
    promise.then(resolve, reject);
  }).finally(() => watch[Symbol.dispose]());
}
