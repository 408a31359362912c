import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {gradients} from '../../../../constants/theme';

const TOP_LEFT = {x: 0, y: 0};
const TOP_RIGHT = {x: 1, y: 0};
const BOTTOM_LEFT = {x: 0, y: 1};

/** Fills its parent. It takes no children, which the New Architecture misplaces. */
export function Gradient({colors = gradients.brand, horizontal, style}) {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={horizontal ? TOP_RIGHT : BOTTOM_LEFT}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
