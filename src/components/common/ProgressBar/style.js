import {StyleSheet} from 'react-native';
import {colors, radius} from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
  },
  done: {height: 6, backgroundColor: colors.accent, borderRadius: radius.pill},
});
