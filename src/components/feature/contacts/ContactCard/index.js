import {View} from 'react-native';
import {formatNumber} from '#contract';
import {AppText, Avatar, Card} from '../../../common';
import {styles} from './style';

export function ContactCard({contact: {name, label, e164}, onChoose, style}) {
  const number = formatNumber(e164);
  return (
    <Card
      label={[name, label, number].filter(Boolean).join(', ')}
      onPress={() => onChoose(e164)}
      style={[styles.card, style]}>
      <Avatar name={name} size={40} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {label && label !== 'other' ? `${label} · ` : null}
          <AppText tone="highlight" weight="semibold">
            {number}
          </AppText>
        </AppText>
      </View>
    </Card>
  );
}
