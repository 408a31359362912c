import {CLOCK} from './clock.js';
import {ENCODER} from './encoder.js';
import {LOOKUP} from './lookup.js';
import {MAIL} from './mail.js';
import {MEDIA} from './media.js';
import {RECEIPTS} from './receipts.js';
import {SMS} from './sms.js';
import {SPEECH} from './speech.js';
import {SPOOL} from './spool.js';
import {STORAGE} from './storage.js';
import {TRUNK} from './trunk.js';
import {WAKER} from './waker.js';

// A port's `check` resolves when the service behind it answers, and otherwise
// rejects with a sentence for the operator.
const PORTS = {
  clock: CLOCK,
  encoder: ENCODER,
  lookup: LOOKUP,
  mail: MAIL,
  media: MEDIA,
  receipts: RECEIPTS,
  sms: SMS,
  speech: SPEECH,
  spool: SPOOL,
  storage: STORAGE,
  trunk: TRUNK,
  waker: WAKER,
};

/** Throws unless each adapter has its port's methods. Null stands for "not set up". */
export function assertAdapters(adapters) {
  for (const [name, adapter] of Object.entries(adapters)) {
    const missing =
      adapter &&
      PORTS[name].find(method => typeof adapter[method] !== 'function');
    if (missing) {
      throw new TypeError(`The ${name} adapter has no ${missing}().`);
    }
  }
}
