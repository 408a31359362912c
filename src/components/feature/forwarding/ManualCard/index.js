import {useState} from 'react';
import {Platform, View} from 'react-native';
import {formatNumber} from '#contract';
import {useCarrier} from '../../../../hooks/useCarrier';
import {AppText, Card, Icon, Segmented, Touchable} from '../../../common';
import {styles} from './style';

const PHONES = [
  {value: 'ios', label: 'iPhone'},
  {value: 'android', label: 'Android'},
];

const STEPS = {
  ios: {
    find: [
      'Open Settings, then Apps, then Phone.',
      'Tap Call Forwarding. On Verizon it is absent: dial the code instead.',
    ],
    on: line => `Turn it on, tap Forward To and enter ${line}.`,
    off: () => 'Turn it off.',
  },
  android: {
    find: [
      'Open the Phone app, then its Settings.',
      'Tap Calling accounts (on Samsung, Supplementary services), then Call forwarding.',
    ],
    on: line => `Tap Always forward, enter ${line} and turn it on.`,
    off: () => 'Tap Always forward and turn it off.',
  },
};

function ManualSteps({target, lineE164}) {
  const inBrowser = Platform.OS === 'web';
  const [phone, setPhone] = useState(inBrowser ? 'ios' : Platform.OS);
  const {find, [target]: finish} = STEPS[phone];

  return (
    <View style={styles.steps}>
      {inBrowser && (
        <Segmented
          label="Your phone"
          options={PHONES}
          value={phone}
          onChange={setPhone}
        />
      )}
      {[...find, finish(formatNumber(lineE164))].map((step, index) => (
        <View key={step} style={styles.step}>
          <AppText
            variant="small"
            weight="semibold"
            tone="highlight"
            style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="small" style={styles.words}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Starts open where the carrier offers no other way. */
export function ManualCard({target = 'on', lineE164}) {
  const {carrier, codes} = useCarrier();
  const [chosen, setChosen] = useState(null);
  const open = chosen ?? Boolean(carrier && !codes);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={open}
        onPress={() => setChosen(!open)}
        style={styles.head}>
        <AppText variant="small" style={styles.words}>
          Use your phone’s settings instead
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={22} />
      </Touchable>
      {open && <ManualSteps target={target} lineE164={lineE164} />}
    </Card>
  );
}
