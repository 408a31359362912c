// The origin private file system: on disk, streamed, and kept across visits.
const namesIn = path => path.split('/').filter(Boolean);

export async function openFolder(path, options) {
  if (!navigator.storage) {
    throw new Error('A browser keeps files only for a site served over HTTPS.');
  }
  let folder = await navigator.storage.getDirectory();
  for (const name of namesIn(path)) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  return folder;
}

/** Resolves with the folder that holds `path`, and its name there. */
export async function locate(path) {
  const names = namesIn(path);
  const name = names.pop();
  return {folder: await openFolder(names.join('/')), name};
}

export async function openFile(path, options) {
  const {folder, name} = await locate(path);
  return folder.getFileHandle(name, options);
}

/** The disk-backed `File` behind a `file://` URL. */
export async function fileAt(url) {
  const handle = await openFile(decodeURIComponent(new URL(url).pathname));
  return handle.getFile();
}
