import {StyleSheet} from 'react-native';
import {colors, column, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  gutter: {...column, paddingHorizontal: space.lg},
  scrolling: {...column, paddingHorizontal: space.lg, paddingBottom: space.md},
  top: {gap: 10, paddingBottom: 10},
  banner: {marginBottom: 10},
  card: {
    flex: 1,
    marginBottom: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  cardSides: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  cardTop: {
    minHeight: radius.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  cardBottom: {
    minHeight: radius.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  start: {paddingTop: 6},
  end: {paddingBottom: 6},
  prose: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  addNote: {marginHorizontal: space.md, marginVertical: 6},
});
