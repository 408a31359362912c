import {byId, setText} from './dom.js';

const STEPS = ['sign-in', 'enter-code', 'take-call'];
const CODE_LIFETIME_MS = 600000;

export const onCodeFor = line => `*72 ${line.e164.slice(2)}`;

export const freshCode = ({messages}) =>
  messages.find(
    ({code, at}) => code && new Date() - new Date(at) < CODE_LIFETIME_MS,
  );

function markProgress(current) {
  STEPS.forEach((id, index) => {
    byId(id).classList.toggle('done', index < current);
    byId(id).ariaCurrent = index === current ? 'step' : null;
  });
}

function showSignIn({appUrl, suggested, you}, current) {
  setText(
    byId('sign-in-hint'),
    current < 2
      ? 'Use this fictional number, or any other from the US or Canada.'
      : `Your number is ${you.label}.`,
  );
  setText(byId('suggested'), suggested.label);
  byId('suggestion').hidden = current > 1;
  byId('open-app').hidden = !appUrl;
  byId('open-app').href = appUrl;
  byId('open-app').classList.toggle('main', current === 0);
}

function showCode(message) {
  setText(
    byId('code-hint'),
    message
      ? `Sent to ${message.to}.`
      : 'It appears here as soon as the app sends it.',
  );
  setText(byId('code'), message?.code ?? '');
  byId('code-well').hidden = !message;
}

function showForwarding({you, line, forwardedTo}) {
  const [state, detail, code] = forwardedTo
    ? ['on', `${you.label} goes to ${forwardedTo.label}`, '*73']
    : ['off', 'Calls to you are not recorded', onCodeFor(line)];
  setText(byId('forwarding-state'), `Forwarding is ${state}`);
  setText(byId('forwarding-detail'), detail);
  setText(byId('toggle-forwarding'), `Dial ${code}`);
}

function showCallStep(state, canBeCalled) {
  const needsForwarding = canBeCalled && !state.forwardedTo;
  setText(
    byId('call-hint'),
    canBeCalled
      ? 'Answer in the app, talk for a while and hang up. The recording appears there with its text.'
      : 'Once you have signed in, this phone can call you.',
  );
  setText(
    byId('call-me'),
    needsForwarding ? 'Turn on forwarding and call me' : 'Call me',
  );
  byId('call-me').disabled = !canBeCalled;
  byId('call-me').classList.toggle('main', canBeCalled);
  byId('forwarding').hidden = !canBeCalled;
  if (canBeCalled) {
    showForwarding(state);
  }
}

export function showSteps(state) {
  const message = freshCode(state);
  const canBeCalled = Boolean(state.line ?? state.forwardedTo);
  const current = canBeCalled ? 2 : Number(Boolean(message));
  markProgress(current);
  showSignIn(state, current);
  showCode(message);
  showCallStep(state, canBeCalled);
}
