import {View} from 'react-native';
import {useShort} from '../../../../hooks/useShort';
import {AppText, Icon, Touchable} from '../../../common';
import {fills, styles} from './style';

/** A captioned circle. Given `on`, it is a switch. */
export function RoundAction({
  icon,
  label,
  on,
  fill,
  captioned = true,
  ...props
}) {
  const short = useShort();
  const bright = fills[on ? 'on' : fill];
  return (
    <Touchable
      aria-label={label}
      {...(on !== undefined && {role: 'switch', 'aria-checked': on})}
      style={styles.action}
      {...props}>
      <View style={[styles.circle, short && styles.small, bright]}>
        <Icon
          name={icon}
          size={fill ? 32 : 28}
          tone={bright ? 'onAccent' : 'text'}
        />
      </View>
      {captioned && (
        <AppText center variant={short ? 'caption' : 'small'}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export const ActionGrid = ({style, children}) => (
  <View style={[styles.grid, style]}>{children}</View>
);
