import {focusManager, onlineManager} from '@tanstack/react-query';
import {setLineState} from '../../../api/line';
import {queryKeys} from '../../../api/queryKeys';
import {watchState} from '../../watchState';
import {selectSignedIn} from '../session';
import {selectForwarding, stateReported} from '.';

const selectUnreported = state =>
  selectSignedIn(state) ? selectForwarding(state).dialledState : null;

/** A forwarding code needs no data connection, so the server may hear of it later. */
export function reportDialledState({store, queryClient}) {
  async function send() {
    const state = selectUnreported(store.getState());
    if (!state) {
      return;
    }
    try {
      const recorderLine = await setLineState(state);
      queryClient.setQueryData(
        queryKeys.account,
        account => account && {...account, recorderLine},
      );
      store.dispatch(stateReported(state));
    } catch (error) {
      const lineIsGone = error.code === 'not_found';
      if (lineIsGone) {
        store.dispatch(stateReported(state));
      }
    }
  }

  // One at a time, so that an undo cannot overtake what it undoes.
  let sending = Promise.resolve();
  const report = () => {
    sending = sending.then(send);
  };

  const stops = [
    watchState(store, selectUnreported, report),
    onlineManager.subscribe(online => online && report()),
    focusManager.subscribe(focused => focused && report()),
  ];
  return () => stops.forEach(stop => stop());
}
