import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  day: {flexGrow: 1, flexBasis: 140},
});
