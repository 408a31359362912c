import {View} from 'react-native';
import {formatNumber} from '#contract';
import {useCopy} from '../../../../hooks/useCopy';
import {useNarrow} from '../../../../hooks/useNarrow';
import {AppText, Card, IconButton} from '../../../common';
import {styles} from './style';

export function LineCard({lineE164}) {
  const copy = useCopy();
  const narrow = useNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <AppText variant="caption" tone="muted">
          Your recorder line
        </AppText>
        <AppText selectable variant={narrow ? 'title' : 'display'}>
          {formatNumber(lineE164)}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        label="Copy the recorder line’s number"
        tone="highlight"
        onPress={() => copy(lineE164, 'Number copied')}
      />
    </Card>
  );
}
