import CallKeep, {CONSTANTS} from 'react-native-callkeep';
import {telephony} from './telephony';

const {ANSWERED_ELSEWHERE, FAILED, MISSED, REMOTE_ENDED, UNANSWERED} =
  CONSTANTS.END_CALL_REASONS;

const SYSTEM_REASONS = {
  elsewhere: ANSWERED_ELSEWHERE,
  missed: MISSED,
  voicemail: MISSED,
  busy: UNANSWERED,
  no_answer: UNANSWERED,
  invalid_number: FAILED,
  lost: FAILED,
  failed: FAILED,
};

const NO_MERGING = {ios: {supportsGrouping: false, supportsUngrouping: false}};

const handleOf = ({remoteE164}, name) => remoteE164 ?? name;

function open(call, name) {
  const details = [
    call.id,
    handleOf(call, name),
    name,
    call.remoteE164 ? 'number' : 'generic',
  ];
  if (call.direction === 'inbound') {
    CallKeep.displayIncomingCall(...details, false, NO_MERGING);
  } else {
    CallKeep.startCall(...details);
  }
}

function close({id, direction, endReason}) {
  const ownChoice = direction === 'inbound' && endReason === 'declined';
  if (ownChoice) {
    CallKeep.rejectCall(id);
  } else if (endReason === 'hung_up') {
    CallKeep.endCall(id);
  } else {
    CallKeep.reportEndCallWithUUID(
      id,
      SYSTEM_REASONS[endReason] ?? REMOTE_ENDED,
    );
  }
}

/**
 * Passes what the user does on the system's call screen, a headset or a car to
 * `calls`, and returns the function that shows the app's call there.
 */
export function mirrorInSystem(calls) {
  if (!telephony.available) {
    return () => {};
  }
  telephony.setUp();

  // What the system believes. It echoes each order as an event, and this tells the two apart.
  let system = null;

  const on = (event, handle) =>
    CallKeep.addEventListener(event, details => {
      if (system && details.callUUID === system.call.id) {
        handle(details);
      }
    });

  function endedBySystem() {
    system.ended = true;
    calls.hangUp();
  }

  const changedBySystem = (key, apply) => value => {
    if (system[key] !== value) {
      system[key] = value;
      apply(value);
    }
  };
  const mute = changedBySystem('muted', calls.setMuted);
  const hold = changedBySystem('held', calls.setHeld);

  on('answerCall', () => {
    if (!system.answered) {
      const answered = Object.assign(system, {answered: true});
      // The system cannot go back to ringing, so the caller gets voicemail.
      calls.answer().catch(() => system === answered && calls.hangUp());
    }
  });
  on('endCall', endedBySystem);
  telephony.refusedEvents.forEach(event => on(event, endedBySystem));
  on('didPerformSetMutedCallAction', details => mute(details.muted));
  on('didToggleHoldCallAction', details => hold(details.hold));
  on('didPerformDTMFAction', ({digits}) =>
    [...digits].forEach(calls.sendDigit),
  );
  CallKeep.addEventListener(
    'didResetProvider',
    () => system && endedBySystem(),
  );

  // The system takes a moment to create a call, and drops the orders that come before.
  function catchUp({callUUID}) {
    if (callUUID !== system?.call.id) {
      CallKeep.reportEndCallWithUUID(callUUID, REMOTE_ENDED);
    } else if (system.call.phase === 'active') {
      telephony.reportConnected(system.call);
    }
  }
  telephony.createdEvents.forEach(event =>
    CallKeep.addEventListener(event, catchUp),
  );

  // Only a change counts: `held` lags behind the system while the server confirms it.
  function changedByApp(call, before, key) {
    const changed = call[key] !== before[key] && call[key] !== system[key];
    if (changed) {
      system[key] = call[key];
    }
    return changed;
  }

  function update(call, name) {
    const before = system.call;
    system.call = call;
    if (name !== system.name) {
      system.name = name;
      CallKeep.updateDisplay(call.id, name, handleOf(call, name));
    }
    if (call.phase !== 'incoming' && !system.answered) {
      system.answered = true;
      CallKeep.answerIncomingCall(call.id);
    }
    if (call.phase === 'active' && before.phase !== 'active') {
      telephony.reportConnected(call);
    }
    if (changedByApp(call, before, 'muted')) {
      telephony.setMuted(call.id, call.muted);
    }
    if (changedByApp(call, before, 'held')) {
      CallKeep.setOnHold(call.id, call.held);
    }
  }

  return (call, name) => {
    if (call.phase === 'ended') {
      const shown = system;
      system = null;
      if (shown && !shown.ended) {
        close(call);
      }
      telephony.tidyUp(call);
    } else if (system) {
      update(call, name);
    } else {
      const answered = call.direction === 'outbound';
      system = {call, name, answered, muted: false, held: false};
      open(call, name);
    }
  };
}
