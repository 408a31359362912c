import TrackPlayer, {Event} from 'react-native-track-player';

/** Obeys the lock screen, the notification and headset buttons. Play is left to `drivePlayer`. */
export async function playbackService() {
  const handlers = {
    [Event.RemotePause]: () => TrackPlayer.pause(),
    [Event.RemoteStop]: () => TrackPlayer.pause(),
    [Event.RemoteSeek]: ({position}) => TrackPlayer.seekTo(position),
    [Event.RemoteJumpForward]: ({interval}) => TrackPlayer.seekBy(interval),
    [Event.RemoteJumpBackward]: ({interval}) => TrackPlayer.seekBy(-interval),
  };
  for (const [event, handler] of Object.entries(handlers)) {
    TrackPlayer.addEventListener(event, handler);
  }
}
