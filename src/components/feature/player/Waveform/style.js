import {Platform, StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export const BAR_PITCH = 5.5;
export const SIDE_HEIGHT = 28;

export const styles = StyleSheet.create({
  frame: {gap: 2, paddingVertical: 3},
  side: {
    height: SIDE_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  above: {alignItems: 'flex-end'},
  bar: {width: 3, minHeight: 2, borderRadius: 2},
  them: {backgroundColor: colors.highlight},
  me: {backgroundColor: colors.accent},
  unplayed: {opacity: 0.4},
  gap: {opacity: 0},
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
    borderRadius: 1,
  },
  slider: {
    position: 'absolute',
    top: 0,
    height: '100%',
    // A slider's travel stops half a thumb short of each end.
    ...Platform.select({
      web: {left: -10, right: -10},
      // Stretched, since a native slider is thinner than the drawing. iOS draws
      // a shadow under a clear thumb, and ignores touches at opacity 0.
      default: {
        left: -15,
        right: -15,
        transform: [{scaleY: 1.5}],
        opacity: 0.02,
      },
    }),
  },
});
