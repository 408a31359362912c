/** Resolves at the next SIGTERM or SIGINT. */
export const stopSignal = () =>
  new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
