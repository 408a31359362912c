import {lists} from './message.js';
import {after} from './timers.js';

export const MIN_INTERVAL_SEC = 90;
export const USUAL_INTERVAL_SEC = 1800;
// Whatever a trunk asks for, we neither flood it nor overflow a timer.
const SHORTEST_SEC = 4;
const LONGEST_SEC = 86400;
const EXPIRY_MARGIN_SEC = 32;

export function readSessionExpires({headers}) {
  const value = headers['session-expires'];
  const intervalSec = parseInt(value, 10);
  return intervalSec > 0
    ? {
        intervalSec: Math.min(Math.max(intervalSec, SHORTEST_SEC), LONGEST_SEC),
        refresher: /refresher ?= ?(ua[cs])/.exec(value.toLowerCase())?.[1],
      }
    : null;
}

/** The longer interval that a 422 response demands, if it does. */
export function demandedInterval({status, headers}, offeredSec) {
  const minimumSec = parseInt(headers['min-se'], 10);
  return status === 422 && minimumSec > offeredSec && minimumSec <= LONGEST_SEC
    ? minimumSec
    : undefined;
}

/** RFC 4028: one side refreshes the call, and it ends when that stops. */
export class SessionTimer {
  #intervalSec;
  #minimumSec;
  #weRefresh = false;
  #stopped = false;
  #timers = [];
  #onDue;
  #onExpired;

  constructor({onDue, onExpired}) {
    this.#onDue = onDue;
    this.#onExpired = onExpired;
  }

  /** The headers for a refresh of ours. */
  get requestHeaders() {
    const refresher = this.#weRefresh ? 'uac' : 'uas';
    return {
      'session-expires':
        this.#intervalSec && `${this.#intervalSec};refresher=${refresher}`,
      'Min-SE': this.#minimumSec,
    };
  }

  /** Restarts on an INVITE or UPDATE that we accept, and gives the headers for our 200. */
  acceptRequest(request) {
    const asked = readSessionExpires(request);
    const {supported, require} = request.headers;
    const theyCan = lists(supported, 'timer') || lists(require, 'timer');
    const refresher = theyCan ? (asked?.refresher ?? 'uac') : 'uas';
    this.#restart(asked?.intervalSec, refresher === 'uas');
    return (
      asked && {
        'session-expires': `${asked.intervalSec};refresher=${refresher}`,
        require: theyCan ? 'timer' : undefined,
      }
    );
  }

  /** Restarts on the 2xx to an INVITE or UPDATE of ours. */
  acceptResponse(response) {
    const granted = readSessionExpires(response);
    if (granted) {
      this.#restart(granted.intervalSec, granted.refresher !== 'uas');
    } else {
      // The far end knows no timers, but the proxy that asked for one still counts on us.
      this.#restart(this.#weRefresh ? this.#intervalSec : undefined, true);
    }
  }

  /** Whether `response` demands a longer interval, which the next refresh then offers. */
  lengthenFor(response) {
    const demandedSec = demandedInterval(response, this.#intervalSec);
    if (demandedSec) {
      this.#intervalSec = this.#minimumSec = demandedSec;
    }
    return Boolean(demandedSec);
  }

  retryIn(ms) {
    if (!this.#stopped) {
      this.#timers.push(after(ms, this.#onDue));
    }
  }

  stop() {
    this.#stopped = true;
    this.#restart();
  }

  #restart(intervalSec, weRefresh) {
    this.#timers.splice(0).forEach(timer => clearTimeout(timer));
    this.#intervalSec = intervalSec;
    this.#weRefresh = weRefresh;
    if (!intervalSec || this.#stopped) {
      return;
    }
    const marginSec = weRefresh
      ? 0
      : Math.min(EXPIRY_MARGIN_SEC, intervalSec / 3);
    this.#timers.push(after((intervalSec - marginSec) * 1000, this.#onExpired));
    if (weRefresh) {
      this.retryIn((intervalSec / 2) * 1000);
    }
  }
}
