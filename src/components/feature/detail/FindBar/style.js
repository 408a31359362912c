import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  field: {flex: 1},
  count: {flexShrink: 0, marginRight: space.md, fontVariant: ['tabular-nums']},
});
