import {StyleSheet} from 'react-native';
import {colors, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  badge: {backgroundColor: colors.warm},
  action: {marginTop: space.xs, paddingHorizontal: space.xl},
});
