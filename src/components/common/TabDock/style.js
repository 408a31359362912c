import {StyleSheet} from 'react-native';
import {colors, column, radius, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  // The page, or the slot's content, shows behind the bar's round corners.
  dock: {marginTop: -radius.md},
  slot: {minHeight: radius.md, marginBottom: -radius.md},
  bar: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  tabs: {...column, flexDirection: 'row'},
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
