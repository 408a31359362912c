import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    overflow: 'hidden',
    backgroundColor: colors.peach,
    borderRadius: radius.lg,
  },
  words: {flex: 1},
  price: {minWidth: 52, alignItems: 'flex-end'},
});
