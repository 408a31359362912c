import pino from 'pino';

const hideNumbers = text => String(text).replace(/\d{6,}(?=\d{4})/g, '…');

// Database and carrier errors quote the values they choked on, so only these fields pass.
const describeError = error => ({
  message: hideNumbers(error?.message ?? error),
  code: error?.code,
  stack: error?.stack && hideNumbers(error.stack),
});

export const createLog = (level, destination) =>
  pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {err: describeError},
    },
    destination,
  );
