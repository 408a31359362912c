import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Icon} from '../core/Icon';
import {Spinner} from '../core/Spinner';
import {Touchable} from '../core/Touchable';
import {styles} from './style';

/** With `onRemove` the whole chip removes, which gives a thumb room. */
export function Chip({
  label,
  icon,
  selected,
  small,
  busy,
  onPress,
  onRemove,
  style,
  ...props
}) {
  const press = onRemove ?? onPress;
  const tone = selected ? 'highlight' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        small && styles.small,
        selected && styles.selected,
        !press && style,
      ]}>
      {busy && <Spinner tone={tone} style={styles.spinner} />}
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText
        variant="caption"
        weight={small ? 'medium' : 'semibold'}
        tone={tone}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {onRemove && <Icon name="close" size={14} tone={tone} />}
    </View>
  );
  return press ? (
    <Touchable
      aria-label={onRemove ? `Remove ${label}` : label}
      onPress={press}
      style={[styles.target, style]}
      {...props}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}
