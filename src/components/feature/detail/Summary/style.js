import {StyleSheet} from 'react-native';
import {radius, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  title: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -6,
    paddingVertical: 6,
    borderRadius: radius.sm,
  },
  shrinking: {flexShrink: 1},
  line: {flexDirection: 'row', alignItems: 'center'},
  facts: {gap: space.xs, marginVertical: 2},
  tags: {flexGrow: 0, flexShrink: 1},
  tag: {maxWidth: 200, marginRight: space.sm},
});
