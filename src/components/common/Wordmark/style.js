import {StyleSheet} from 'react-native';
import {radius} from '../../../constants/theme';

export const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 10},
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  name: {flexShrink: 1, textTransform: 'uppercase'},
});
