import {basename} from 'node:path';
import {
  nativeError,
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
} from './bridge';
import {files} from './files';

/** `offered` lists each `{name, type, bytes}` in the sheet. Set `dismissed` to close it unused. */
export const share = phoneState(() => ({offered: [], dismissed: false}));

function attachment(url, type) {
  const path = decodeURIComponent(new URL(url).pathname);
  // The library's Android file provider covers only the caches folder.
  if (!files.contents.has(path) || !(onIos || path.startsWith(files.caches))) {
    throw nativeError('EUNSPECIFIED', `${url} cannot be shared.`);
  }
  return {name: basename(path), type, bytes: files.contents.get(path)};
}

share.native = nativeModule('RNShare', nativeHalfOf('react-native-share'), {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open({url, urls = [url], type}) {
    share.offered.push(...urls.map(each => attachment(each, type)));
    return {success: !share.dismissed, message: ''};
  },
});
