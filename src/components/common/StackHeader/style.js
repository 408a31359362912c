import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: space.sm},
  middle: {flex: 1},
  title: {textTransform: 'uppercase'},
});
