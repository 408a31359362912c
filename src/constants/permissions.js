export const PERMISSION_WORDS = {
  microphone: {
    icon: 'microphone-outline',
    title: 'Microphone',
    why: 'So people can hear you. It is on only during a call.',
    without: 'Without it you cannot place or answer calls.',
  },
  notifications: {
    icon: 'bell-ring-outline',
    title: 'Notifications',
    why: 'So you see a forwarded call while you are in another app.',
    without: 'Without them, forwarded calls go to voicemail.',
    withoutInBrowser: 'Calls still ring while this tab is open.',
  },
  contacts: {
    icon: 'account-multiple-outline',
    title: 'Contacts',
    why: 'To show callers’ names and save the two forwarding contacts. Names stay on this device.',
    without: 'Without them you see numbers in place of names.',
  },
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_WORDS);
