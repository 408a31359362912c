import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  lens: {width: 22, marginLeft: space.md, marginRight: -space.xs},
});
