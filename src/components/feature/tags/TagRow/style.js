import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  card: {padding: 0, marginBottom: 10},
});
