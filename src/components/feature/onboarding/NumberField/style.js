import {StyleSheet} from 'react-native';
import {colors, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});
