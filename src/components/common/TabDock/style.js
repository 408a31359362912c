import {StyleSheet} from 'react-native';
import {colors, column, radius, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  // The page, or the slot's content, shows behind the bar's round corners.
  dock: {...column, marginTop: -radius.md},
  slot: {minHeight: radius.md, marginBottom: -radius.md},
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
    borderRadius: radius.pill,
  },
});
