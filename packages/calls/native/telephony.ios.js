import CallKeep, {
  AudioSessionCategoryOption,
  AudioSessionMode,
} from 'react-native-callkeep';
import {MainBundlePath} from 'react-native-fs';
import InCallManager from 'react-native-incall-manager';
import {RTCAudioSession} from 'react-native-webrtc';

/** What CallKit does differently from Android. */
export const telephony = {
  // The simulator has no call screen, and ends every call that it is told of.
  available: !MainBundlePath.includes('/CoreSimulator/'),
  ringback: '_BUNDLE_',
  createdEvents: ['didReceiveStartCallAction', 'didDisplayIncomingCall'],
  // A call that a Focus keeps from ringing can still be answered in the app.
  refusedEvents: [],

  setUp() {
    CallKeep.setup({
      ios: {
        appName: 'Saidso',
        imageName: 'CallMark',
        handleType: ['number', 'generic'],
        supportsVideo: false,
        // Recents sync to iCloud, and a call placed from there would not be recorded.
        includesCallsInRecents: false,
        audioSession: {
          categoryOptions: AudioSessionCategoryOption.allowBluetooth,
          mode: AudioSessionMode.voiceChat,
        },
      },
    });
    CallKeep.addEventListener('didActivateAudioSession', () =>
      RTCAudioSession.audioSessionDidActivate(),
    );
    CallKeep.addEventListener('didDeactivateAudioSession', () =>
      RTCAudioSession.audioSessionDidDeactivate(),
    );
  },

  reportConnected({id, direction}) {
    if (direction === 'outbound') {
      CallKeep.reportConnectedOutgoingCallWithUUID(id);
    }
  },

  setMuted: (callId, muted) => CallKeep.setMutedCall(callId, muted),
  setSpeaker: async (callId, on) => InCallManager.setForceSpeakerphoneOn(on),

  watchForEar() {
    InCallManager.startProximitySensor();
    return () => InCallManager.stopProximitySensor();
  },

  tidyUp() {},
};
