import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  status: {gap: space.sm},
  clock: {fontVariant: ['tabular-nums']},
});
