import {Refusal} from '#contract';

// PostgreSQL's classes for lost connections and shutdowns, then the system's.
const OUTAGE = /^(08|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
const DISK_FULL = ['ENOSPC', '53100'];

function fromValidation({validation: [issue], validationContext}) {
  if (validationContext === 'params') {
    return new Refusal('not_found');
  }
  return new Refusal('invalid', issue.message, {
    field: issue.instancePath.slice(1),
  });
}

/** What the user is told about any error. The causes of faults stay in the log. */
export function refusalFor(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return fromValidation(error);
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large');
  }
  if (error.statusCode < 500) {
    return new Refusal('invalid', error.message);
  }
  if (DISK_FULL.includes(error.code)) {
    return new Refusal(
      'unavailable',
      'The server is out of disk space. Try again later.',
    );
  }
  const isOutage =
    OUTAGE.test(error.code) ||
    /^Connection terminated|^timeout exceeded/.test(error.message);
  return new Refusal(isOutage ? 'unavailable' : 'internal');
}
