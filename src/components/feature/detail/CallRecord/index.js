import {View} from 'react-native';
import {useCopy} from '../../../../hooks/useCopy';
import {factsOf} from '../../../../utils/archive/callFacts';
import {AppText, Button} from '../../../common';
import {styles} from './style';

export function CallRecord({detail}) {
  const copy = useCopy();
  const facts = factsOf(detail);
  const asText = facts.map(fact => fact.join(': ')).join('\n');

  return (
    <View style={styles.record}>
      {facts.map(([label, value]) => (
        <View key={label}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText selectable variant="small">
            {value}
          </AppText>
        </View>
      ))}
      {detail.sha256 && (
        <AppText variant="caption" tone="muted">
          An exported MP3 has this same checksum. Renaming, tagging and
          correcting never change it.
        </AppText>
      )}
      <Button
        kind="quiet"
        icon="content-copy"
        label="Copy details"
        onPress={() => copy(asText, 'Details copied')}
      />
    </View>
  );
}
