import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  record: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: 10},
});
