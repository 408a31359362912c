import {useIsFocused} from '@react-navigation/native';
import {Platform, StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({
  scene: {flex: 1},
  // A browser's Tab key would otherwise wander into the tabs that lie beneath.
  covered: Platform.select({web: {visibility: 'hidden'}, default: {}}),
});

export function TabScene({children}) {
  const focused = useIsFocused();
  return (
    <View style={[styles.scene, !focused && styles.covered]}>{children}</View>
  );
}
