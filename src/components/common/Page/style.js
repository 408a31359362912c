import {StyleSheet} from 'react-native';
import {colors, column, glow, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  glow: {position: 'absolute', inset: 0, opacity: glow.opacity},
  fill: {flex: 1},
  column,
  content: {
    ...column,
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
