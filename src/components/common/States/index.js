import {View} from 'react-native';
import {Avatar} from '../Avatar';
import {AppText} from '../core/AppText';
import {Button} from '../core/Button';
import {Spinner} from '../core/Spinner';
import {styles} from './style';

export function LoadingState({label = 'Loading…', style}) {
  return (
    <View role="status" style={[styles.state, style]}>
      <Spinner size="large" />
      <AppText center variant="small">
        {label}
      </AppText>
    </View>
  );
}

export function EmptyState({icon, title, message, action, style}) {
  return (
    <View style={[styles.state, style]}>
      <Avatar icon={icon} size={64} style={styles.badge} />
      <AppText center variant="heading">
        {title}
      </AppText>
      {message ? (
        <AppText center variant="small" tone="muted">
          {message}
        </AppText>
      ) : null}
      {action && <Button kind="quiet" style={styles.action} {...action} />}
    </View>
  );
}

/** With no `error`, the request is waiting for a connection. */
export function ErrorState({error, onRetry, style}) {
  const offline = !error || error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={offline ? 'No connection' : 'That did not load'}
      message={
        offline ? 'This loads as soon as you are back online.' : error.message
      }
      action={onRetry && {label: 'Try again', onPress: () => onRetry()}}
      style={style}
    />
  );
}
