import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  hovered: {filter: 'brightness(1.1)'},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
