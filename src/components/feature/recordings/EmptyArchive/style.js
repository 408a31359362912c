import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  state: {padding: space.lg, gap: space.sm},
});
