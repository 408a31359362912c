import {StyleSheet} from 'react-native';
import {colors, radius, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  field: {gap: space.sm},
  boxes: {flexDirection: 'row', gap: space.sm},
  box: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
  },
  current: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalid: {borderColor: colors.danger},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // Safari zooms in on anything smaller.
    fontSize: 16,
    // iOS sends no touches to anything fainter.
    opacity: 0.02,
  },
});
