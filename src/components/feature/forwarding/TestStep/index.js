import {View} from 'react-native';
import {formatDuration, formatNumber, FORWARDING_TEST_SEC} from '#contract';
import {useForwardingTest} from '../../../../hooks/useForwardingTest';
import {AppText, Button, InlineError, ProgressBar} from '../../../common';
import {RecorderToggle} from '../../recorder/RecorderToggle';
import {Step} from '../Step';
import {styles} from './style';

const wordsFor = ownNumber => ({
  idle: {
    title: 'Check that it works',
    detail: 'Turn the line on, then call your own number from another phone.',
  },
  waiting: {
    title: 'Waiting…',
    detail: `Call your own number from another phone:\n${ownNumber}`,
  },
  detected: {
    title: 'Forwarding works',
    detail: 'Your carrier sent the call to your recorder line.',
  },
  missed: {
    title: 'Not detected',
    detail:
      'No forwarded call arrived. Check the codes, turn the line off and on, and test again. Some plans do not include forwarding.',
  },
});

export function TestStep({ownE164}) {
  const {status, secondsLeft, busy, error, start, cancel} = useForwardingTest();
  return (
    <Step
      number={3}
      done={status === 'detected'}
      {...wordsFor(formatNumber(ownE164))[status]}>
      <RecorderToggle compact />
      <InlineError message={error?.message} />
      {status === 'waiting' ? (
        <View style={styles.countdown}>
          <ProgressBar
            label="Time left"
            value={secondsLeft / FORWARDING_TEST_SEC}
            style={styles.bar}
          />
          <AppText variant="small" style={styles.time}>
            {formatDuration(secondsLeft)}
          </AppText>
          <Button kind="link" label="Stop test" onPress={cancel} />
        </View>
      ) : (
        <Button
          kind="quiet"
          label="Test forwarding"
          busy={busy}
          onPress={start}
        />
      )}
    </Step>
  );
}
