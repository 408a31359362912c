import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Button} from '../core/Button';
import {Card} from '../core/Card';
import {Icon} from '../core/Icon';
import {IconButton} from '../core/IconButton';
import {styles} from './style';

export function Banner({
  icon = 'information-outline',
  title,
  message,
  kind = 'warm',
  action,
  onDismiss,
  children,
  style,
  ...props
}) {
  const danger = kind === 'danger';
  return (
    <Card
      warm={kind === 'warm'}
      style={[styles.banner, danger && styles.danger, style]}
      {...props}>
      <Icon name={icon} size={22} tone={danger ? 'danger' : 'highlight'} />
      <View style={styles.body}>
        <AppText variant="small">
          {title ? <AppText weight="semibold">{title}</AppText> : null}
          {title && message ? ' ' : null}
          {message}
        </AppText>
        {action || children ? (
          <View style={styles.actions}>
            {action && <Button kind="link" {...action} />}
            {children}
          </View>
        ) : null}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          iconSize={20}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Card>
  );
}
