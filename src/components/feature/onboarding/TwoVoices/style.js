import {StyleSheet} from 'react-native';
import {colors, radius} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  drawing: {flexGrow: 1, minHeight: 56, maxHeight: 220},
  voice: {
    position: 'absolute',
    top: '52%',
    width: '100%',
    height: '48%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  above: {top: 0, alignItems: 'flex-end'},
  bar: {width: '1.2%', minHeight: 4, borderRadius: radius.pill},
  them: {backgroundColor: colors.highlight},
  me: {backgroundColor: colors.accent},
});
