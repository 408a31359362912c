import {View} from 'react-native';
import {AppText, Icon, Spinner} from '../../../common';
import {styles} from './style';

/** A quiet remark above or below a pane's entries. Without an `icon` it spins. */
export function PaneMessage({icon, message}) {
  return (
    <View style={styles.message}>
      {icon ? <Icon name={icon} size={16} tone="muted" /> : <Spinner />}
      <AppText variant="caption" tone="muted" style={styles.words}>
        {message}
      </AppText>
    </View>
  );
}
