import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

const filled = color => ({backgroundColor: color, borderColor: color});

export const fills = StyleSheet.create({
  on: filled(colors.peach),
  end: filled(colors.danger),
  answer: filled(colors.answer),
});

export const styles = StyleSheet.create({
  grid: {
    width: '100%',
    maxWidth: 336,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.lg,
  },
  action: {
    width: '33.3%',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.md,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  small: {width: 56, height: 56},
});
