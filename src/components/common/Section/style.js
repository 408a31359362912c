import {StyleSheet} from 'react-native';
import {colors, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  section: {gap: space.sm},
  title: {marginTop: space.sm},
  rows: {padding: 0},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
});
