import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  pause: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    margin: 6,
    padding: space.sm,
    backgroundColor: colors.well,
    borderRadius: radius.sm,
  },
  shrinking: {flexShrink: 1},
});
