import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  banner: {marginBottom: 10},
});
