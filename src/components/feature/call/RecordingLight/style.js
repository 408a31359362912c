import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  place: {flex: 1, alignItems: 'center'},
  pill: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 10,
    paddingRight: 14,
    backgroundColor: colors.warm,
    borderWidth: 1,
    borderColor: colors.warmBorder,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
