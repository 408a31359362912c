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
  whole: {flexShrink: 0},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  facts: {marginTop: 2},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginVertical: 2,
  },
});
