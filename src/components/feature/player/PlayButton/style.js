import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  spinner: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
