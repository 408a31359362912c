import {createSlice} from '@reduxjs/toolkit';

export const RATES = [1, 1.5, 2];
export const SKIP_SEC = 10;

const idle = {
  // {id, title, subtitle, durationSec}
  track: null,
  playing: false,
  buffering: false,
  positionSec: 0,
};

function moveTo(state, seconds) {
  state.positionSec = Math.min(Math.max(0, seconds), state.track.durationSec);
}

function seek(state, seconds) {
  moveTo(state, seconds);
  state.seekCount += 1;
}

/** What the listener asked for. `drivePlayer` makes the audio follow it. */
const slice = createSlice({
  name: 'player',
  initialState: {...idle, rate: RATES[0], seekCount: 0},
  reducers: {
    /** Makes `track` current. What is left out stays as it is, or starts afresh on another track. */
    trackCued(state, {payload: {track, atSec, bySec, playing}}) {
      if (state.track?.id !== track.id) {
        Object.assign(state, idle);
      }
      state.track = track;
      state.playing = playing ?? state.playing;
      if (atSec !== undefined || bySec !== undefined) {
        seek(state, atSec ?? state.positionSec + bySec);
      }
    },
    trackRetitled(state, {payload: {id, title}}) {
      if (state.track?.id === id) {
        state.track.title = title;
      }
    },
    playingSet(state, {payload: playing}) {
      state.playing = playing && state.track !== null;
    },
    rateStepped(state) {
      state.rate = RATES[(RATES.indexOf(state.rate) + 1) % RATES.length];
    },
    playerClosed: state => ({...state, ...idle}),
    bufferingSet(state, {payload: buffering}) {
      state.buffering = buffering;
    },
    trackAdvanced: (state, {payload: seconds}) => moveTo(state, seconds),
    trackFinished(state) {
      state.playing = false;
      seek(state, 0);
    },
  },
});

export const {
  trackCued,
  trackRetitled,
  playingSet,
  rateStepped,
  playerClosed,
  bufferingSet,
  trackAdvanced,
  trackFinished,
} = slice.actions;

export const selectPlayer = state => state.player;

/** `idle` unless this recording is in the player; then `paused`, `buffering` or `playing`. */
export function selectPlayStatus({player}, id) {
  if (player.track?.id !== id) {
    return 'idle';
  }
  if (!player.playing) {
    return 'paused';
  }
  return player.buffering ? 'buffering' : 'playing';
}

export const selectPosition = ({player}, id) =>
  player.track?.id === id ? player.positionSec : 0;

export default slice.reducer;
