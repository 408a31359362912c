import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  mark: {backgroundColor: colors.highlight, borderRadius: 3},
});
