import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 10},
  words: {flex: 1},
});
