import {StyleSheet} from 'react-native';
import {sizes, space} from '../../constants/theme';

export const styles = StyleSheet.create({
  search: {marginHorizontal: space.lg, marginBottom: space.sm},
  pad: {gap: space.xs, paddingBottom: space.lg},
  suggestion: {flexGrow: 1, minHeight: 72},
  actions: {
    flexGrow: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  call: {flex: 1, minHeight: sizes.button},
});
