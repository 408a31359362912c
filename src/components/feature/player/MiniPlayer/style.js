import {StyleSheet} from 'react-native';
import {
  colors,
  column,
  radius,
  sizes,
  space,
} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  lane: column,
  bar: {overflow: 'hidden'},
  controls: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  underTabs: {paddingTop: 2, paddingBottom: radius.md},
  floating: {
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    borderRadius: radius.md,
  },
  middle: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    gap: space.xs,
  },
  track: {
    height: 3,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  played: {backgroundColor: colors.onAccent},
  unplayed: {flex: 1, backgroundColor: colors.onAccent, opacity: 0.25},
  time: {marginLeft: space.md, fontVariant: ['tabular-nums']},
});
