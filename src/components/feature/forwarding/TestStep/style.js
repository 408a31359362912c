import {StyleSheet} from 'react-native';
import {sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  countdown: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  bar: {flex: 1, alignSelf: 'center'},
  time: {fontVariant: ['tabular-nums']},
});
