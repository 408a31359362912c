import {formatCents, formatDuration, RATES} from '#contract';
import {formatDayAndClock} from './archive/dates';
import {offerOf} from './offers';
import {formatDate} from './planWords';

const FORFEITS = {
  switch: 'Forfeited by switching plans',
  period_ended: 'Unused minutes forfeited',
  trial_ended: 'Unused trial minutes forfeited',
};

function talkDetail({
  call,
  at,
  minutes,
  creditChange,
  includedChange,
  packChange,
}) {
  const paidEarlier =
    minutes +
    includedChange +
    packChange +
    creditChange / RATES.talkCentsPerMinute;
  const parts = [
    call && formatDuration(call.talkSec),
    `billed as ${minutes} min`,
    packChange < 0 && `${-packChange} from packs`,
    paidEarlier > 0 && `${paidEarlier} from your earlier balance`,
  ];
  return `${formatDayAndClock(call?.startedAt ?? at)} · ${parts.filter(Boolean).join(', ')}`;
}

const LINES = {
  talk: (entry, callerName) => ({
    title: entry.call
      ? `Call ${entry.call.direction === 'inbound' ? 'from' : 'to'} ${callerName}`
      : 'Call',
    detail: talkDetail(entry),
  }),
  recorderDay: ({day}) => ({title: 'Recorder day', detail: formatDate(day)}),
  purchase: ({productId}) => ({
    title: productId === 'trial' ? 'Free trial' : offerOf(productId).title,
  }),
  forfeit: ({reason}) => ({title: FORFEITS[reason]}),
};

function describeChange({type, amountCents, includedChange, packChange}) {
  const sign = type === 'purchase' ? '+' : '−';
  const minutes = Math.abs(includedChange + packChange);
  const amounts = [
    minutes > 0 && `${minutes} min`,
    amountCents > 0 && formatCents(amountCents),
  ];
  return (
    amounts
      .filter(Boolean)
      .map(amount => sign + amount)
      .join('\n') || 'Paid'
  );
}

/** A usage entry as `{title, detail, change}`. */
export const describeUsage = (entry, callerName) => ({
  detail: formatDayAndClock(entry.at),
  change: describeChange(entry),
  ...LINES[entry.type](entry, callerName),
});
