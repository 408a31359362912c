import {RATES} from '#contract';
import {useAccount} from '../../../../hooks/useAccount';
import {useNarrow} from '../../../../hooks/useNarrow';
import {useRecorder} from '../../../../hooks/useRecorder';
import {useRinging} from '../../../../hooks/useRinging';
import {Avatar, Card, ToggleRow} from '../../../common';
import {styles} from './style';

const STATES = {
  on: {name: 'On', detail: 'Incoming calls are recorded'},
  off: {name: 'Off', detail: 'Incoming calls are not recorded'},
  unknown: {name: 'Unknown', detail: 'Turn on to record incoming calls'},
};

function explain({state, released, plan, canRing}) {
  if (released) {
    return 'Your line was released. Set up a new one';
  }
  if (state === 'on' && plan?.refusal) {
    return 'Incoming calls go to voicemail';
  }
  if (state === 'on' && !canRing) {
    return 'Notifications are off, so calls go to voicemail';
  }
  const fee = `\n${RATES.recorderCentsPerDay}¢ a day while on`;
  return STATES[state].detail + (plan?.kind === 'prepaid' ? fee : '');
}

export function RecorderToggle({compact}) {
  const {state, released, turnOn, turnOff} = useRecorder();
  const plan = useAccount().data?.plan;
  const {canRing} = useRinging();
  const narrow = useNarrow();
  const on = state === 'on';
  return (
    <Card style={[styles.card, compact && styles.compact]}>
      <ToggleRow
        title={`Recorder line: ${STATES[state].name}`}
        value={on}
        undecided={state === 'unknown'}
        onChange={on ? turnOff : turnOn}
        {...(!compact && {
          leading: !narrow && (
            <Avatar icon="record-circle-outline" size={40} brand={on} />
          ),
          detail: explain({state, released, plan, canRing}),
        })}
      />
    </Card>
  );
}
