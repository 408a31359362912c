import {StyleSheet} from 'react-native';
import {colors, radius, sizes} from '../../../../constants/theme';

export const LARGEST_KEY = 72;
// Four rows, and three gaps of a sixth of a key.
const KEYS_HIGH = 4.5;

export const keyHeightIn = room =>
  Math.max(sizes.target, Math.floor(room / KEYS_HIGH));

export const styles = StyleSheet.create({
  room: {
    flexGrow: 100,
    minHeight: KEYS_HIGH * sizes.target,
    maxHeight: KEYS_HIGH * LARGEST_KEY,
  },
  keypad: {position: 'absolute', inset: 0, justifyContent: 'space-between'},
  row: {flexDirection: 'row', justifyContent: 'center', gap: 28},
  key: {
    width: LARGEST_KEY,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    userSelect: 'none',
  },
  letters: {minHeight: 12, fontSize: 10, lineHeight: 12, letterSpacing: 1},
});
