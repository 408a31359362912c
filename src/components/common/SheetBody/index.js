import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {styles} from './style';

export function SheetBody({title, message, children, style}) {
  return (
    <View style={[styles.body, style]}>
      {title ? (
        <AppText heading variant="title" numberOfLines={3}>
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText tone="muted" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
