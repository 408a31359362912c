import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  card: {marginBottom: space.sm},
});
