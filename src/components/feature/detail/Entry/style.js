import {StyleSheet} from 'react-native';
import {colors, radius, sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  entry: {marginHorizontal: 6, borderRadius: radius.sm},
  current: {backgroundColor: colors.warm},
  body: {
    minHeight: sizes.target,
    paddingVertical: space.sm,
    paddingHorizontal: 10,
    borderRadius: radius.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: space.xxl,
    marginBottom: 2,
  },
  lead: {flexShrink: 1},
  aside: {flexShrink: 0},
  menu: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'flex-start',
    paddingTop: 6,
  },
});
