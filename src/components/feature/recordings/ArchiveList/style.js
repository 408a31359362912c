import {StyleSheet} from 'react-native';
import {sizes} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  day: {minHeight: sizes.target, flexDirection: 'row', alignItems: 'center'},
  dayName: {flex: 1},
});
