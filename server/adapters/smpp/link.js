import {isIP} from 'node:net';
import smpp from 'smpp';

const RESPONSE_MS = 5000;
const ENQUIRE_MS = 30000;
const ACKNOWLEDGED = [
  'enquire_link',
  'deliver_sm',
  'data_sm',
  'unbind',
  'unknown',
];

export class Refusal extends Error {
  constructor(command, status) {
    const code =
      Object.keys(smpp.errors).find(name => smpp.errors[name] === status) ??
      `status ${status}`;
    const what = command.startsWith('bind') ? 'account' : 'text';
    super(`The SMS server refused the ${what} (${code}).`);
    this.code = code;
  }
}

/** One connection to the SMS server. Once `closed` resolves with the cause, it is spent. */
export function openLink({host, port, secure, ca}) {
  const servername = isIP(host) ? undefined : host;
  const session = smpp.connect({host, port, tls: secure, ca, servername});
  const waiting = new Set();
  let cause;

  function drop(error) {
    cause ??= error;
    session.destroy();
  }

  function request(command, fields = {}) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () =>
          drop(new Error(`The SMS server at ${host}:${port} does not answer.`)),
        RESPONSE_MS,
      );
      const settle = error => {
        clearTimeout(timer);
        waiting.delete(settle);
        return error ? reject(error) : resolve();
      };
      const wasSent = session[command](fields, ({command_status: status}) =>
        settle(status && new Refusal(command, status)),
      );
      if (wasSent) {
        waiting.add(settle);
      } else {
        closed.then(settle);
      }
    });
  }

  // A link that has died quietly fails this, which closes it.
  const enquiry = setInterval(
    () => request('enquire_link').catch(() => {}),
    ENQUIRE_MS,
  );
  const closed = new Promise(resolve =>
    session.on('close', () => {
      cause ??= new Error('The SMS server closed the connection.');
      clearInterval(enquiry);
      waiting.forEach(settle => settle(cause));
      resolve(cause);
    }),
  );

  for (const command of ACKNOWLEDGED) {
    session.on(command, pdu => session.send(pdu.response()));
  }
  session.on('unbind', () => session.close());
  session.on('error', error =>
    drop(
      new Error(
        `The connection to the SMS server at ${host}:${port} failed (${error.code ?? error.message}).`,
      ),
    ),
  );

  return {request, closed, drop};
}
