import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  codes: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: colors.well,
    borderRadius: radius.md,
  },
  words: {flex: 1, paddingVertical: space.sm},
});
