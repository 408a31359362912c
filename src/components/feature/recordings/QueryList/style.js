import {StyleSheet} from 'react-native';
import {column, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  content: {...column, paddingHorizontal: space.lg, paddingBottom: space.lg},
  header: {gap: 10},
  more: {paddingVertical: space.lg},
});
