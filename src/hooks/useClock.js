import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import * as dates from '../utils/archive/dates';

const MINUTE_MS = 60000;

// A phone runs no timers for an app in the background.
function onTick(listener) {
  const timer = setInterval(listener, MINUTE_MS);
  const stopFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    stopFocus();
  };
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS);
const today = () => new Date().toDateString();

/** The time, for words that change as it passes. */
export function useThisMinute() {
  useSyncExternalStore(onTick, thisMinute);
  return Date.now();
}

/** The date formats, for a component that must stop saying "Today" at midnight. */
export function useDates() {
  useSyncExternalStore(onTick, today);
  return dates;
}
