import {createLog} from '../../server/src/log.js';
import {openExchange} from './exchange.js';
import {openForwarding} from './forwarding.js';
import {startMailbox} from './mailbox.js';
import {servePage} from './pageServer.js';
import {startSmsCentre} from './smsCentre.js';

/**
 * A telephone network on loopback: a SIP trunk, an SMS centre, a mailbox and
 * "the other phone", with its page. docs/telephony.md describes the result.
 *
 * @param {object} [options]
 * @param {number} [options.port] Of the page.
 * @param {(phoneE164: string) => Promise<?string>} [options.lineOf] Finds a user's recorder line.
 * @param {string} [options.stateFile] Keeps forwarding across restarts.
 */
export async function startCarrier({
  port = 0,
  lineOf = async () => null,
  stateFile,
  log = createLog('error'),
} = {}) {
  const forwarding = openForwarding(stateFile);
  const smsCentre = await startSmsCentre();
  const mailbox = await startMailbox();
  const mobiles = () => [
    ...forwarding.subscribers(),
    ...smsCentre.texts.map(({to}) => to),
  ];
  const {connectTo, ...exchange} = await openExchange({
    forwarding,
    isMobile: number => mobiles().includes(number),
    log,
  });
  const parts = [smsCentre, mailbox, exchange];
  let closing;

  const carrier = {
    ...exchange,
    smsUrl: smsCentre.url,
    mailUrl: mailbox.url,
    appUrl: null,
    texts: smsCentre.texts,
    mails: mailbox.mails,
    /** The numbers that have got a text or dialled a code, the likeliest user's last. */
    mobiles,
    lastTextTo: number =>
      smsCentre.texts.findLast(({to}) => to === number)?.text,
    dialCode: forwarding.dial,
    forwardingOf: forwarding.targetOf,

    async connect({sipAddress, appUrl = carrier.appUrl}) {
      await connectTo(sipAddress);
      carrier.appUrl = appUrl;
    },

    async close() {
      await (closing ??= Promise.all(parts.map(part => part.close())));
    },
  };

  const page = await servePage({carrier, lineOf, port}).catch(async error => {
    await carrier.close();
    throw error;
  });
  parts.push(page);
  return Object.assign(carrier, {url: page.listeningOrigin});
}
