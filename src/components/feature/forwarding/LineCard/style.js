import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: 0},
  words: {flex: 1},
});
