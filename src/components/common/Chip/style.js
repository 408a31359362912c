import {StyleSheet} from 'react-native';
import {colors, radius, sizes, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 30,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  small: {minHeight: 24, paddingHorizontal: 10},
  selected: {backgroundColor: colors.warm, borderColor: colors.warmBorder},
  spinner: {width: 14, height: 14, transform: [{scale: 0.6}]},
  label: {flexShrink: 1},
});
