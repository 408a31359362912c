export const PERMISSIONS = {ANDROID: {}, IOS: {}};

const fromBrowser = state =>
  ({granted: 'granted', denied: 'blocked'})[state] ?? 'denied';

const microphone = {
  async check() {
    // Only a page served over HTTPS, or from this computer, may have one.
    if (!navigator.mediaDevices) {
      return 'unavailable';
    }
    const {state} = await navigator.permissions.query({name: 'microphone'});
    return fromBrowser(state);
  },
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return error.name === 'NotAllowedError' ? 'blocked' : 'unavailable';
    }
  },
};

// The address book here is the app's own, imported from a file.
const contacts = {check: () => 'granted', request: () => 'granted'};

const forEach = verb => async names =>
  Object.fromEntries(
    await Promise.all(
      names.map(async name => [
        name,
        await {microphone, contacts}[name][verb](),
      ]),
    ),
  );

export const checkMultiple = forEach('check');
export const requestMultiple = forEach('request');

export async function checkNotifications() {
  return {
    status: window.Notification
      ? fromBrowser(Notification.permission)
      : 'unavailable',
  };
}

export async function requestNotifications() {
  await window.Notification?.requestPermission();
  return checkNotifications();
}

export async function openSettings() {
  throw new Error('Allow it in this site’s settings, beside the address bar.');
}
