import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {gap: space.md},
  head: {flexDirection: 'row', alignItems: 'flex-start', gap: 10},
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
    borderRadius: radius.pill,
  },
  words: {flex: 1, paddingTop: 2},
  link: {marginLeft: -space.md, marginRight: -space.sm},
});
