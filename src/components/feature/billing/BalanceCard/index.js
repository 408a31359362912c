import {View} from 'react-native';
import {useThisMinute} from '../../../../hooks/useClock';
import {summarisePlan} from '../../../../utils/planWords';
import {AppText, Card, ProgressBar} from '../../../common';
import {styles} from './style';

const LONGEST_NUMERAL = 6;

export function BalanceCard({plan}) {
  const {status, amount, unit, share, notes} = summarisePlan(
    plan,
    useThisMinute(),
  );
  const hasAllowance = share !== undefined;
  return (
    <Card style={styles.card}>
      <AppText heading center variant="caption" tone="muted">
        {status}
      </AppText>
      <View accessible>
        <AppText
          center
          variant={amount.length > LONGEST_NUMERAL ? 'display' : 'numeral'}>
          {amount}
        </AppText>
        <AppText center variant="small">
          {unit}
        </AppText>
      </View>
      {hasAllowance && (
        <ProgressBar value={share} label={notes[0]} style={styles.bar} />
      )}
      <View style={hasAllowance && notes.length > 1 && styles.spread}>
        {notes.map(note => (
          <AppText
            key={note}
            center
            variant="caption"
            tone="muted"
            style={styles.note}>
            {note}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
