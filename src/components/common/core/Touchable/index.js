import {Platform, Pressable} from 'react-native';
import {styles} from './style';

// A browser presses a button on Space, but not a switch, tab or radio.
const pressOnSpace = onPress => ({
  onKeyDown(event) {
    if (event.key === ' ' && event.target === event.currentTarget) {
      event.preventDefault();
      onPress?.(event);
    }
  },
});

export function Touchable({role = 'button', style, ...props}) {
  const needsSpaceKey =
    Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      role={role}
      style={({pressed, hovered}) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...(needsSpaceKey && pressOnSpace(props.onPress))}
      {...props}
    />
  );
}
