import {StyleSheet} from 'react-native';
import {colors, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingRight: space.xs,
    backgroundColor: colors.well,
  },
  digits: {flex: 1},
});
