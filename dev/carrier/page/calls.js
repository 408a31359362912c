import {formatDuration} from './contract/durations.js';
import {byId, drawList, row, setText} from './dom.js';

const OUTCOMES = {
  not_forwarded:
    'Forwarding is off, so it rang the mobile phone and Saidso never saw it.',
  invalid_number: 'That number is neither forwarded nor a recorder line.',
  cancelled: 'The app hung up before this phone answered.',
  local: 'This phone ended it before anyone answered.',
  no_answer: 'Nobody answered.',
  busy: 'The line was busy.',
};

const callerOf = ({from}) => from?.label ?? 'a withheld number';

function drawPast(call) {
  const {direction, to, seconds, endReason, startedAt, digits} = call;
  const heading =
    direction === 'placed'
      ? `Called ${to.label} from ${callerOf(call)}`
      : `Was called on ${to.label}, caller ID ${callerOf(call)}`;
  const outcome =
    seconds === null
      ? (OUTCOMES[endReason] ?? 'The call could not be connected.')
      : `Connected for ${formatDuration(seconds)}.`;
  return row(heading, startedAt, outcome, digits && ` Keys heard: ${digits}`);
}

function showSpeech(part, speech) {
  const {text = '', language = 'en', progress = 0} = speech ?? {};
  // Samples carry no word times, so the pace is taken to be even.
  const position = `${text} `.indexOf(' ', text.length * progress);
  const what = text ? 'in a synthetic voice' : 'what is in your file';
  const caption = `${progress < 1 ? 'Saying' : 'It has said'} ${what}`;
  setText(part('caption'), speech ? caption : 'Waiting for its turn to speak…');
  setText(part('said'), text.slice(0, position));
  setText(part('unsaid'), text.slice(position));
  part('words').lang = language;
}

function showLive(card, call) {
  const part = name => card.querySelector(`[data-part=${name}]`);
  const isOurs = call.direction === 'placed';
  const isConnected = call.state === 'connected';
  const hint = isOurs
    ? 'Switch to Saidso and answer. Left alone, it goes to voicemail.'
    : `The app dialled ${call.to.label}.`;
  const keys = call.digits && ` Keys heard: ${call.digits}`;
  setText(part('role'), isOurs ? `From ${callerOf(call)} to` : 'Caller ID');
  setText(part('party'), isOurs ? call.to.label : callerOf(call));
  setText(
    part('status'),
    isConnected ? formatDuration(call.seconds) : 'Ringing…',
  );
  setText(part('hint'), hint);
  setText(
    part('hearing'),
    `It hears ${call.hearsSound ? 'sound' : 'silence'}.${keys}`,
  );
  showSpeech(part, call.speech);
  part('hint').hidden = isOurs && isConnected;
  part('ringing').hidden = isOurs || isConnected;
  part('talking').hidden = !part('ringing').hidden;
  for (const name of ['speech', 'hearing', 'again']) {
    part(name).hidden = !isConnected;
  }
}

function addCard(id) {
  const card = byId('live-call').content.firstElementChild.cloneNode(true);
  byId('live-calls').append(Object.assign(card, {id}));
  return card;
}

export function showCalls(calls) {
  const live = calls.filter(({state}) => state !== 'ended');
  const past = calls.filter(({state}) => state === 'ended');
  for (const card of [...byId('live-calls').children]) {
    if (!live.some(({id}) => id === card.id)) {
      card.remove();
    }
  }
  live.forEach(call => showLive(byId(call.id) ?? addCard(call.id), call));
  drawList(byId('past-calls'), past, drawPast);
  byId('no-calls').hidden = calls.length > 0;
}
