import {onlineManager} from '@tanstack/react-query';
import {toasts} from '../hooks/useToast';
import {selectOnCall} from '../stores/slices/call';
import {selectDownloaded} from '../stores/slices/downloads';
import {trackCued} from '../stores/slices/player';

/** Plays from `atSec`, or on from where it was, or says why it cannot. */
export const startPlaying = (track, atSec) => (dispatch, getState) => {
  if (selectOnCall(getState())) {
    toasts.showToast('Recordings play once your call has ended.');
  } else if (
    onlineManager.isOnline() ||
    selectDownloaded(getState(), track.id)
  ) {
    dispatch(trackCued({track, atSec, playing: true}));
  } else {
    toasts.showToast('Only downloaded recordings play offline.');
  }
};
