import {View} from 'react-native';
import {Gradient} from '../Gradient';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {styles} from './style';

const BRIGHT_KINDS = ['brand', 'peach', 'danger'];

export function IconButton({
  icon,
  label,
  kind = 'plain',
  size = 44,
  iconSize = 24,
  tone = BRIGHT_KINDS.includes(kind) ? 'onAccent' : 'text',
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.circle, styles[kind], {width: size, height: size}]}>
        {kind === 'brand' && <Gradient />}
        <Icon name={icon} size={iconSize} tone={tone} />
      </View>
    </Touchable>
  );
}
