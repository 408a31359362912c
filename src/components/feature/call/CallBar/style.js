import {StyleSheet} from 'react-native';
import {colors, column, sizes, space} from '../../../../constants/theme';

const inARow = {flexDirection: 'row', alignItems: 'center', gap: space.sm};

export const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.warm,
    borderBottomWidth: 1,
    borderColor: colors.warmBorder,
  },
  content: {
    ...column,
    ...inARow,
    paddingHorizontal: space.lg,
  },
  button: {...inARow, flex: 1, minHeight: sizes.target},
  name: {flexShrink: 1},
  status: {fontVariant: ['tabular-nums']},
});
