import {StyleSheet} from 'react-native';
import {colors, radius} from '../../../constants/theme';

export const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
    borderRadius: radius.pill,
  },
});
