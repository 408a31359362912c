import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
