import {StyleSheet} from 'react-native';
import {sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
    marginHorizontal: -space.sm,
  },
  wait: {paddingHorizontal: space.sm},
});
