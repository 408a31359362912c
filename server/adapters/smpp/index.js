import {setTimeout as sleep} from 'node:timers/promises';
import {readServiceUrl} from '../serviceUrl.js';
import {openLink, Refusal} from './link.js';
import {senderFields, submissionsOf} from './submissions.js';

const PORTS = {'smpp:': 2775, 'smpps:': 3550};
const SMPP_3_4 = 0x34;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60000;
// Carriers lock an account that keeps sending a wrong password.
const REFUSED_RETRY_MS = 600000;
const THROTTLED = ['ESME_RTHROTTLED', 'ESME_RMSGQFUL'];
const THROTTLED_WAITS_MS = [250, 1000, 2000];

async function submit(link, fields, [waitMs, ...laterWaits]) {
  try {
    await link.request('submit_sm', fields);
  } catch (error) {
    if (!waitMs || !THROTTLED.includes(error.code)) {
      throw error;
    }
    await sleep(waitMs);
    await submit(link, fields, laterWaits);
  }
}

/**
 * Sends texts over SMPP 3.4. It opens even while the SMS server is down, and
 * binds again by itself, at once if there is a text to send.
 *
 * @returns {Promise<import('../../src/ports/sms.js').Sms>}
 */
export async function openSmpp({url, from, log}) {
  const {user, password, options, ...server} = await readServiceUrl(url, PORTS);
  const sender = senderFields(from);
  const bindCommand =
    options.get('bind') === 'transmitter'
      ? 'bind_transmitter'
      : 'bind_transceiver';
  let link = null;
  let binding;
  let isBound = false;
  let failures = 0;
  let retry;
  let closing;

  function onLinkClosed(err) {
    link = null;
    isBound = false;
    if (!closing) {
      log[failures ? 'debug' : 'warn']({err}, 'No link to the SMS server');
      retry = setTimeout(
        connect,
        err instanceof Refusal
          ? REFUSED_RETRY_MS
          : Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS),
      );
    }
  }

  async function bind(opened) {
    await opened.request(bindCommand, {
      system_id: user,
      password,
      system_type: options.get('system_type') ?? '',
      interface_version: SMPP_3_4,
    });
    log.info('Linked to the SMS server');
    isBound = true;
    failures = 0;
    return opened;
  }

  function connect() {
    clearTimeout(retry);
    link = openLink(server);
    link.closed.then(onLinkClosed);
    binding = bind(link);
    binding.catch(link.drop);
  }

  async function boundLink() {
    if (closing) {
      throw new Error('The link to the SMS server has been closed.');
    }
    if (!link) {
      connect();
    }
    return binding;
  }

  async function close() {
    clearTimeout(retry);
    if (isBound) {
      await link.request('unbind').catch(() => {});
    }
    link?.drop();
    await link?.closed;
  }

  connect();
  return {
    async send(message) {
      const submissions = submissionsOf(message);
      const bound = await boundLink();
      for (const fields of submissions) {
        await submit(bound, {...sender, ...fields}, THROTTLED_WAITS_MS);
      }
    },

    async check() {
      await (await boundLink()).request('enquire_link');
    },

    close: () => (closing ??= close()),
  };
}
