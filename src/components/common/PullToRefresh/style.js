import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  frame: {flex: 1},
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.sm,
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
    boxShadow: `0 2px 8px ${colors.scrim}`,
    pointerEvents: 'none',
  },
});
