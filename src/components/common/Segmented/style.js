import {StyleSheet} from 'react-native';
import {colors, radius, sizes} from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.well,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  target: {
    flex: 1,
    minHeight: sizes.target,
    padding: 4,
    borderRadius: radius.pill,
  },
  pill: {flexGrow: 1, justifyContent: 'center', borderRadius: radius.pill},
  selected: {backgroundColor: colors.peach},
});
