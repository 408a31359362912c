import {StyleSheet} from 'react-native';
import {radius, sizes} from '../../../../constants/theme';

export const ROW_HEIGHT = 170;

export const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.sm,
  },
  name: {flex: 1},
});
