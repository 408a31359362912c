import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {padding: 0},
  compact: {backgroundColor: colors.well, borderWidth: 0},
});
