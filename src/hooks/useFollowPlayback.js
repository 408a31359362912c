import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectPlayer} from '../stores/slices/player';
import {turnAt} from '../utils/archive/timeline';

// A player lands a hair short of the second that it was sent to.
const LANDING_SEC = 0.05;

/**
 * Finds the turn being played and keeps it in view, unless the reader has
 * scrolled away from it. `free` says that scrolling would not move the controls.
 */
export function useFollowPlayback({
  recordingId,
  timeline,
  openAtSec,
  shown,
  free,
}) {
  const list = useRef(null);
  const [laidOut, setLaidOut] = useState(false);
  const seekCount = useSelector(state => selectPlayer(state).seekCount);
  const index = useSelector(state => {
    const {track, positionSec} = selectPlayer(state);
    const seconds = track?.id === recordingId ? positionSec : openAtSec;
    return seconds === null ? -1 : turnAt(timeline, seconds + LANDING_SEC);
  });
  const last = useRef(null);

  const follow = useEffectEvent(() => {
    const before = last.current;
    last.current = {index, seekCount, shown};
    if (!shown) {
      return;
    }
    const {startIndex, endIndex} = list.current.computeVisibleIndices();
    const jumped = !before?.shown || before.seekCount !== seekCount;
    const watching =
      !jumped && before.index >= startIndex && before.index <= endIndex;
    const opening = !before && openAtSec !== null;
    if (opening || (free && (jumped || watching))) {
      list.current.scrollToIndex({
        index,
        viewPosition: 0.35,
        animated: index >= startIndex && index <= endIndex + 1,
      });
    }
  });

  useEffect(() => {
    if (laidOut && index >= 0) {
      follow();
    }
  }, [laidOut, index, seekCount, shown]);

  return {list, currentId: timeline[index]?.id, onLoad: () => setLaidOut(true)};
}
