import {fileAt} from '../privateFiles.js';

const LINK_LIFE_MS = 60_000;

export default {
  /** A computer's counterpart of the share sheet is a download. */
  async open({url}) {
    const file = await fileAt(url);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
    return {success: true};
  },
};
