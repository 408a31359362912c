import {StyleSheet} from 'react-native';
import {colors, fonts, type, typeface} from '../../../../constants/theme';

export const variants = StyleSheet.create(type);

export const tones = StyleSheet.create({
  text: {color: colors.text},
  muted: {color: colors.muted},
  highlight: {color: colors.highlight},
  accent: {color: colors.accent},
  danger: {color: colors.danger},
  onAccent: {color: colors.onAccent},
});

export const weights = StyleSheet.create({
  regular: typeface(fonts.regular),
  medium: typeface(fonts.medium),
  semibold: typeface(fonts.semibold),
});

export const styles = StyleSheet.create({
  root: {...type.body, color: colors.text},
  center: {textAlign: 'center'},
});
