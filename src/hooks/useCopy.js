import Clipboard from '@react-native-clipboard/clipboard';
import {useCallback} from 'react';
import {useToast} from './useToast';

export function useCopy() {
  const {showToast} = useToast();
  return useCallback(
    (text, confirmation = 'Copied') => {
      Clipboard.setString(text);
      showToast(confirmation);
    },
    [showToast],
  );
}
