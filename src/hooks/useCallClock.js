import {useEffect, useReducer} from 'react';

export const secondsInto = ({connectedAt}) =>
  connectedAt ? Math.max(0, Date.now() - connectedAt) / 1000 : 0;

/** The seconds since both sides were connected. Renders again as each one passes. */
export function useCallClock(call) {
  const [ticks, tick] = useReducer(count => count + 1, 0);
  const {connectedAt} = call;
  useEffect(() => {
    if (connectedAt) {
      const timer = setTimeout(
        tick,
        1000 - ((Date.now() - connectedAt) % 1000),
      );
      return () => clearTimeout(timer);
    }
  }, [connectedAt, ticks]);
  return secondsInto(call);
}
