import {createTransport} from 'nodemailer';
import {readServiceUrl} from '../serviceUrl.js';

const PORTS = {'smtp:': 587, 'smtps:': 465};
const CONNECT_MS = 5000;
const SILENCE_MS = 10000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;
const PROBLEMS = {
  EAUTH: 'refused the user name or password',
  EENVELOPE: 'refused the sender or the recipient',
  EMESSAGE: 'refused the message',
  ETIMEDOUT: 'does not answer',
  ETLS: 'offers no working TLS, so nothing was sent to it',
};

/** Neither password nor sign-in code leaves this machine in the clear, unless the address says `?tls=off`. */
export const requiresTls = (host, choice) =>
  choice ? choice !== 'off' : !LOOPBACK.test(host);

/** @returns {Promise<import('../../src/ports/mail.js').Mail>} */
export async function openSmtp({url, from}) {
  const {host, port, secure, user, password, ca, options} =
    await readServiceUrl(url, PORTS);
  const transport = createTransport({
    host,
    port,
    secure: secure || port === PORTS['smtps:'],
    requireTLS: requiresTls(host, options.get('tls')),
    ignoreTLS: options.get('tls') === 'off',
    tls: {ca},
    auth: user ? {user, pass: password} : undefined,
    dnsTimeout: CONNECT_MS,
    connectionTimeout: CONNECT_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });

  // The server's own words may quote the recipient, who stays out of the log.
  function explain({code, responseCode, message}) {
    const problem = PROBLEMS[code] ?? 'cannot be reached';
    const detail = responseCode ? `SMTP ${responseCode}` : message;
    throw new Error(
      `The mail server at ${host}:${port} ${problem} (${detail}).`,
    );
  }

  return {
    async send({to, subject, text}) {
      await transport
        .sendMail({from, to: {name: '', address: to}, subject, text})
        .catch(explain);
    },

    async check() {
      await transport.verify().catch(explain);
    },

    close: async () => transport.close(),
  };
}
