import {StyleSheet} from 'react-native';
import {sizes, space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: space.sm},
  corner: {width: sizes.target},
});
