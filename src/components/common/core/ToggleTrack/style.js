import {StyleSheet} from 'react-native';
import {colors, radius} from '../../../../constants/theme';

export const TRAVEL = 20;

export const styles = StyleSheet.create({
  track: {
    width: 32 + TRAVEL,
    padding: 2,
    backgroundColor: colors.well,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  trackOn: {backgroundColor: colors.button, borderColor: colors.button},
  thumb: {
    width: 26,
    height: 26,
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
  },
  thumbOn: {backgroundColor: colors.onAccent},
});
