import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
  time: {fontVariant: ['tabular-nums']},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  outer: {minWidth: 52},
});
