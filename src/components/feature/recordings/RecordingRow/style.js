import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {padding: 0, marginBottom: 10},
  body: {gap: 6, padding: space.md, borderRadius: radius.md},
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  beforeButton: {paddingRight: 40},
  unticked: {
    width: 40,
    height: 40,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  facts: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  shrinking: {flexShrink: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  button: {position: 'absolute', top: 10, right: 7},
  unreachable: {opacity: 0.4},
});
