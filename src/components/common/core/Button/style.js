import {StyleSheet} from 'react-native';
import {colors, radius, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.field,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  main: {
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    backgroundColor: colors.button,
    borderWidth: 4,
    borderColor: colors.buttonRim,
  },
  quiet: {backgroundColor: colors.raised},
  danger: {backgroundColor: colors.danger},
  link: {minHeight: sizes.target, paddingHorizontal: space.sm},
  gloss: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.buttonLine,
    boxShadow: `inset 0 0 8px ${colors.buttonShine}`,
  },
  label: {flexShrink: 1},
});
