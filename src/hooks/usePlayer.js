import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {startPlaying} from '../player/startPlaying';
import {selectPlayStatus, trackCued} from '../stores/slices/player';
import {formatDayAndClock} from '../utils/archive/dates';
import {useCallerName} from './useAddressBook';

export const usePlayStatus = id =>
  useSelector(state => selectPlayStatus(state, id));

/** The controls of the app's one player, pointed at one recording. */
export function usePlayer({id, title, remoteE164, startedAt, durationSec}) {
  const dispatch = useDispatch();
  const callerName = useCallerName(remoteE164);

  return useMemo(() => {
    const track = () => ({
      id,
      title: title || callerName,
      subtitle: formatDayAndClock(startedAt),
      durationSec,
    });
    const cue = change => dispatch(trackCued({track: track(), ...change}));
    return {
      play: atSec => dispatch(startPlaying(track(), atSec)),
      pause: () => cue({playing: false}),
      seekTo: atSec => cue({atSec}),
      seekBy: bySec => cue({bySec}),
    };
  }, [dispatch, id, title, callerName, startedAt, durationSec]);
}
