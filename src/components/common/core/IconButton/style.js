import {StyleSheet} from 'react-native';
import {colors, radius, sizes} from '../../../../constants/theme';

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
};

export const styles = StyleSheet.create({
  target: {...round, minWidth: sizes.target, minHeight: sizes.target},
  circle: {...round, overflow: 'hidden'},
  well: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  peach: {backgroundColor: colors.peach},
  danger: {backgroundColor: colors.danger},
});
