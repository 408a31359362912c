import {Platform} from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategoryMode,
} from 'react-native-track-player';
import {SKIP_SEC} from '../stores/slices/player';

/** Android allows this only in the foreground, so it waits for the first play. */
export async function setUpPlayer() {
  await TrackPlayer.setupPlayer({
    // On iOS this plays even a paused recording whenever an interruption ends,
    // and CallKeep announces such an end at the start of every call.
    autoHandleInterruptions: Platform.OS === 'android',
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
    androidAudioContentType: AndroidAudioContentType.Speech,
  }).catch(error => {
    // The native player outlives a reload of the JavaScript.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  });
  const buttons = [
    Capability.JumpBackward,
    Capability.Play,
    Capability.Pause,
    Capability.JumpForward,
  ];
  await TrackPlayer.updateOptions({
    capabilities: [...buttons, Capability.SeekTo],
    compactCapabilities: buttons,
    forwardJumpInterval: SKIP_SEC,
    backwardJumpInterval: SKIP_SEC,
    progressUpdateEventInterval: 0.25,
    android: {
      alwaysPauseOnInterruption: true,
      // Stopping would end the whole process, and a running call with it.
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback,
    },
  });
}
