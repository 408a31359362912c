import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `active`, Android's Back runs the memoised `onBack` and stays on the screen. */
export function useBackButton(active, onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') {
        return undefined;
      }
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => back.remove();
    }, [active, onBack]),
  );
}
