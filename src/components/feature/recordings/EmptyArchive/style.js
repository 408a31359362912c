import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  tight: {padding: space.lg, gap: space.sm},
  roomy: {paddingTop: 3 * space.xxl},
});
