// RFC 3261, section 17. Open sockets keep the process alive, so timers need not.
export const T1_MS = 500;
export const T2_MS = 4000;
export const TRANSACTION_MS = 64 * T1_MS;

export const after = (ms, action) => setTimeout(action, ms).unref();

/** Calls `resend` at doubling intervals until the returned function is called. */
export function retransmit(resend, longestMs = T2_MS) {
  let timer;
  const wait = ms => {
    timer = after(ms, () => {
      wait(Math.min(2 * ms, longestMs));
      resend();
    });
  };
  wait(T1_MS);
  return () => clearTimeout(timer);
}

/** The value of `promise`, or undefined when it takes longer than `ms`. */
export function within(ms, promise) {
  let timer;
  const late = new Promise(resolve => {
    timer = setTimeout(resolve, ms);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
