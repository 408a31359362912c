import {StyleSheet} from 'react-native';
import {radius, sizes, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: {flex: 1, gap: 2},
  trailing: {paddingRight: space.sm},
});
