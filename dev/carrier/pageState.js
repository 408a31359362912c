import {formatNumber} from '#contract';
import {MONOLOGUES} from '../samples/index.js';

export const SUGGESTED_NUMBER = '+14155550142';
const SHOWN = 8;

const secondsBetween = (start, end) => ((end ?? new Date()) - start) / 1000;
const shown = e164 => (e164 ? {e164, label: formatNumber(e164)} : null);

function describeCall(call) {
  const {id, direction, state, endReason, connectedAt, speech} = call;
  return {
    id,
    direction,
    state,
    endReason,
    from: shown(call.from),
    to: shown(call.to),
    startedAt: call.startedAt,
    seconds:
      connectedAt && Math.floor(secondsBetween(connectedAt, call.endedAt)),
    digits: call.digits,
    hearsSound: call.hearsSound,
    speech: speech && {
      text: speech.text,
      language: speech.language,
      progress: Math.min(
        secondsBetween(speech.startedAt, call.endedAt) / speech.durationSec,
        1,
      ),
    },
  };
}

const describeMessage = ({to, subject, text, at}) => ({
  kind: subject === undefined ? 'Text' : 'E-mail',
  to: subject === undefined ? formatNumber(to) : to,
  text,
  at,
  code: /(?<!\S)\d{6}\b/.exec(text)?.[0],
});

/** All that the page shows, newest first. `number` is the visitor's own. */
export const pageState = async ({carrier, lineOf, number}) => ({
  appUrl: carrier.appUrl,
  suggested: shown(SUGGESTED_NUMBER),
  you: shown(number),
  line: shown(carrier.appUrl && (await lineOf(number))),
  forwardedTo: shown(carrier.forwardingOf(number)),
  samples: MONOLOGUES.map(({id, title}) => ({id, title})),
  calls: carrier.calls
    .filter(
      ({state}, index, all) => state !== 'ended' || index >= all.length - SHOWN,
    )
    .map(describeCall)
    .reverse(),
  messages: [...carrier.texts.slice(-SHOWN), ...carrier.mails.slice(-SHOWN)]
    .sort((a, b) => a.at - b.at)
    .slice(-SHOWN)
    .map(describeMessage)
    .reverse(),
});
