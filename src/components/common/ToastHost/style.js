import {StyleSheet} from 'react-native';
import {colors, column, sizes, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  lane: {...column, paddingHorizontal: space.lg, pointerEvents: 'box-none'},
  abovePlayer: {marginBottom: sizes.target},
  toast: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.raised,
    borderColor: colors.inputBorder,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  failed: {borderColor: colors.danger},
  untouchable: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: space.xs},
});
