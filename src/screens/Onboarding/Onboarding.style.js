import {StyleSheet} from 'react-native';
import {space} from '../../constants/theme';

export const styles = StyleSheet.create({
  wordmark: {padding: space.lg},
  welcome: {justifyContent: 'center', gap: space.xl},
  promises: {gap: space.lg},
  promise: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  grow: {flex: 1},
  step: {gap: space.lg, paddingTop: space.sm},
  sentTo: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  link: {alignSelf: 'flex-start', margin: -space.sm},
});
