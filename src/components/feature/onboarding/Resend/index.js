import {View} from 'react-native';
import {formatDuration} from '#contract';
import {useSecondsUntil} from '../../../../hooks/useSecondsUntil';
import {AppText, Button} from '../../../common';
import {styles} from './style';

export function Resend({at, busy, onPress, children}) {
  const seconds = useSecondsUntil(at);
  return (
    <View style={styles.row}>
      {seconds > 0 ? (
        <AppText variant="small" tone="muted" style={styles.wait}>
          Send again in {formatDuration(seconds)}
        </AppText>
      ) : (
        <Button kind="link" label="Send again" busy={busy} onPress={onPress} />
      )}
      {children}
    </View>
  );
}
