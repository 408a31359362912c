import {focusManager} from '@tanstack/react-query';

let stopWaiting = () => {};

/** Runs `action` the next time the app comes forward, in place of any earlier one. */
export function onReturn(action) {
  stopWaiting();
  stopWaiting = focusManager.subscribe(focused => {
    if (focused) {
      stopWaiting();
      action();
    }
  });
}
