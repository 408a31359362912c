/** Resolves at the next SIGTERM or SIGINT. */
export const stopSignal = () =>
  new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });

/** pg-boss leaves one unhandled when a job ends while the database is away. */
export const surviveRejections = log =>
  process.on('unhandledRejection', error =>
    log.error({err: error}, 'A task failed'),
  );
