import {useEffect, useReducer} from 'react';

/** Counts down to `time` by the clock, so it stays right across a spell in the background. */
export function useSecondsUntil(time) {
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil(((time ?? 0) - Date.now()) / 1000));
  const running = seconds > 0;

  useEffect(() => {
    if (running) {
      const timer = setInterval(tick, 500);
      return () => clearInterval(timer);
    }
  }, [running]);
  return seconds;
}
