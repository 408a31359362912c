import {StyleSheet} from 'react-native';
import {colors, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingRight: space.xs,
    backgroundColor: colors.well,
  },
  digits: {flexGrow: 1, flexShrink: 1},
});
