import {StyleSheet} from 'react-native';
import {colors, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  danger: {borderColor: colors.danger},
  body: {flex: 1, paddingTop: 1},
  actions: {
    minHeight: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    marginLeft: -space.sm,
    marginBottom: -space.sm,
  },
  dismiss: {margin: -space.md + 1},
});
