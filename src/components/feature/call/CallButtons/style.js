import {StyleSheet} from 'react-native';
import {space} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  apart: {justifyContent: 'space-between', paddingBottom: space.lg},
  beside: {position: 'absolute', top: 0, right: 0, bottom: 0, width: '33.3%'},
});
