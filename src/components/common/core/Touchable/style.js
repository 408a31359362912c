import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  hovered: {opacity: 0.9},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
