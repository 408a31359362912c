import {StyleSheet} from 'react-native';
import {colors, radius} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  room: {flexGrow: 5, alignItems: 'center', justifyContent: 'center'},
  afloat: {position: 'absolute'},
  ring: {backgroundColor: colors.halo, borderRadius: radius.pill},
  face: {backgroundColor: colors.warm},
});
