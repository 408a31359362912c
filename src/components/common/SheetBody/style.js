import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  body: {gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xl},
  message: {marginBottom: space.sm},
});
