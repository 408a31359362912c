import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  status: {gap: space.sm, paddingTop: space.xs},
  clock: {fontVariant: ['tabular-nums']},
});
