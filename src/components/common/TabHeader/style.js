import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: 6,
  },
  wordmark: {flex: 1},
});
