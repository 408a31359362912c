import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    padding: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  warm: {backgroundColor: colors.warm, borderColor: colors.warmBorder},
});
