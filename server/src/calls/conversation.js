import {FAR_SILENCE_SEC} from './limits.js';
import {updateRunningCall} from './queries.js';
import {enforceTalkLimit} from './talkLimit.js';

/** Ends a call whose far end has gone with no BYE, billing it only to its last audio. */
function watchFarEnd(call) {
  let onHold = false;
  call.bridge.on('farHold', ({held}) => (onHold = held));
  call.bridge.on('farSilent', ({silentSec}) =>
    call.run(async () => {
      const talkSec = Math.max(0, call.elapsedSec - silentSec);
      // A carrier's proxy may go on answering for a phone that has gone.
      const tooQuiet = !onHold && silentSec >= FAR_SILENCE_SEC;
      if (tooQuiet || !(await call.leg.isAlive())) {
        call.end('lost', {talkSec});
      }
    }),
  );
}

/** Starts the call's clock and its recording. `report` hears how the recording fares. */
export function startRecording(call, {db, recordings}, report = () => {}) {
  const {bridge, voicemailReason} = call;
  call.startClock();
  watchFarEnd(call);
  bridge.on('recordingFailed', () => report({writing: false}));
  bridge.on('recordingRestored', () => report({writing: true}));
  const started = call
    .attempt(() => bridge.startRecording(call.id).then(() => true))
    .then(writing => report({writing: Boolean(writing)}));

  // Audio never waits for the database. Settling the call makes up for a failure here.
  call.registration = call.attempt(async () => {
    await started;
    await updateRunningCall(db, call.id, {
      status: 'active',
      connectedAt: call.connectedAt,
      voicemailReason,
    });
    report({recordingId: await recordings.begin(call.id)});
  });
  return started;
}

/** Runs a call from the moment that both parties are connected. */
export async function startConversation(call, app, context) {
  const recording = startRecording(call, context, changes => app.show(changes));
  app.show({phase: 'active', earlyMedia: false});
  enforceTalkLimit(call, app, context);
  await recording;
  if (
    call.user.announceRecording &&
    (await call.bridge.play('announcement', 'both'))
  ) {
    call.announced = true;
    await call.attempt(() =>
      updateRunningCall(context.db, call.id, {announced: true}),
    );
  }
}
