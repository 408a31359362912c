import {View} from 'react-native';
import {Touchable} from '../Touchable';
import {styles} from './style';

export function Card({warm, label, style, ...props}) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      aria-label={label}
      style={[styles.card, warm && styles.warm, style]}
      {...props}
    />
  );
}
