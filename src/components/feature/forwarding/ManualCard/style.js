import {StyleSheet} from 'react-native';
import {radius, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {padding: 0},
  head: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.md,
  },
  steps: {gap: space.md, padding: space.md, paddingTop: 0},
  step: {flexDirection: 'row', gap: space.md},
  number: {fontVariant: ['tabular-nums']},
  words: {flex: 1},
});
