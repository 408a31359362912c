import {showCalls} from './calls.js';
import {byId, drawList, element, row, setText} from './dom.js';
import {freshCode, onCodeFor, showSteps} from './steps.js';

const POLL_MS = 400;
const COPIED_MS = 1500;
const TITLE = document.title;

let state;
let newestRefresh = 0;

async function post(path, body) {
  const isFile = body instanceof File;
  const response = await fetch(`api/${path}`, {
    method: 'POST',
    headers: {'content-type': isFile ? 'audio/wav' : 'application/json'},
    body: isFile ? body : JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

function drawMessage({kind, to, at, text}) {
  const pieces = text
    .split(/(https?:\/\/\S*[^\s.,])/)
    .map((piece, index) =>
      index % 2 ? element('a', {href: piece, target: 'saidso'}, piece) : piece,
    );
  return row(`${kind} to ${to}`, at, ...pieces);
}

// In the tab's title too, since the visitor is mostly looking at the app's tab.
function showNews() {
  const call = state.calls.find(each => each.state !== 'ended');
  const code = freshCode(state)?.code;
  const callNews = call?.state === 'connected' ? 'On a call' : 'Ringing';
  const news = call ? callNews : code && `Code ${code}`;
  document.title = news ? `${news} · ${TITLE}` : TITLE;
  setText(byId('announcement'), news ?? '');
}

function show() {
  showSteps(state);
  showCalls(state.calls);
  showNews();
  drawList(byId('messages'), state.messages, drawMessage);
  byId('no-messages').hidden = state.messages.length > 0;
  drawList(byId('sample'), state.samples, ({id, title}) =>
    element('option', {value: id}, title),
  );
  byId('to').defaultValue = byId('dialler').defaultValue = state.you.label;
  for (const [id, value] of Object.entries(state.choices)) {
    if (document.activeElement !== byId(id)) {
      byId(id).value = value;
    }
  }
}

async function refresh() {
  const turn = ++newestRefresh;
  const latest = await fetch('api/state')
    .then(response => response.ok && response.json())
    .catch(() => null);
  if (turn === newestRefresh) {
    byId('offline').hidden = Boolean(latest);
    if (latest) {
      state = latest;
      show();
    }
  }
}

async function poll() {
  await refresh();
  setTimeout(poll, POLL_MS);
}

/** Runs `action` on an event, and shows its failure in the same card. */
function on(id, type, action) {
  const problem = byId(id).closest('.card').querySelector('.problem');
  let isBusy = false;
  byId(id).addEventListener(type, async event => {
    event.preventDefault();
    // A double click must not place two calls.
    if (event.detail > 1 || (isBusy && type !== 'change')) {
      return;
    }
    isBusy = true;
    setText(problem, '');
    await action(event.target).catch(error => setText(problem, error.message));
    await refresh();
    isBusy = false;
  });
}

async function placeCall(to) {
  const from = byId('withheld').checked ? null : byId('from').value;
  await post('calls', {from, to});
  await refresh();
  byId('phone').focus();
}

on('call-me', 'click', async () => {
  const {you, line, forwardedTo} = state;
  if (!forwardedTo) {
    await post('dial', {from: you.e164, code: onCodeFor(line)});
  }
  await placeCall(you.e164);
});
on('toggle-forwarding', 'click', () =>
  post('dial', {
    from: state.you.e164,
    code: state.forwardedTo ? '*73' : onCodeFor(state.line),
  }),
);
on('call-form', 'submit', () => placeCall(byId('to').value));
on('dial-form', 'submit', async () => {
  setText(byId('dial-result'), '');
  const {message} = await post('dial', {
    from: byId('dialler').value,
    code: byId('dialled').value,
  });
  setText(byId('dial-result'), message);
});
on('live-calls', 'click', async target => {
  const {action} = target.dataset;
  if (action) {
    await post(`calls/${target.closest('.call').id}`, {action});
  }
});
on('sample', 'change', ({value}) => post('choices', {sample: value}));
on('action', 'change', ({value}) => post('choices', {action: value}));
on(
  'own-file',
  'change',
  async ({files: [file]}) => file && post('speech', file),
);

byId('withheld').addEventListener('change', ({target}) => {
  byId('from').disabled = target.checked;
});

for (const button of document.querySelectorAll('[data-copies]')) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(
      byId(button.dataset.copies).textContent,
    );
    setText(button.firstChild, 'Copied');
    setTimeout(() => setText(button.firstChild, 'Copy'), COPIED_MS);
  });
}

poll();
