import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Gradient} from '../core/Gradient';
import {Icon} from '../core/Icon';
import {styles} from './style';

export function Wordmark({style}) {
  return (
    <View style={[styles.wordmark, style]}>
      <View style={styles.mark}>
        <Gradient />
        <Icon name="format-quote-close" size={20} tone="onAccent" />
      </View>
      <AppText
        heading
        aria-level={1}
        variant="heading"
        numberOfLines={1}
        style={styles.name}>
        Saidso
      </AppText>
    </View>
  );
}
