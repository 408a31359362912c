import {StyleSheet} from 'react-native';
import {column, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  list: {...column, paddingHorizontal: space.lg, paddingBottom: space.lg},
  card: {marginBottom: space.sm},
});
