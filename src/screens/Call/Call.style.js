import {StyleSheet} from 'react-native';
import {space} from '../../constants/theme';

export const styles = StyleSheet.create({
  tight: {gap: space.sm, paddingBottom: 0},
  gap: {flexGrow: 1},
  wideGap: {flexGrow: 5},
});
