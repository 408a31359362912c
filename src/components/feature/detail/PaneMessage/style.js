import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  words: {flex: 1},
});
