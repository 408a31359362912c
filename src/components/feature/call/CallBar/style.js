import {StyleSheet} from 'react-native';
import {colors, column, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.warm,
    borderBottomWidth: 1,
    borderColor: colors.warmBorder,
  },
  content: {
    ...column,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  name: {flex: 1},
  status: {fontVariant: ['tabular-nums']},
});
