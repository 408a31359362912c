import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

const isMeantElsewhere = event =>
  event.target.matches('input, textarea') ||
  document.querySelector('[aria-modal]');

/** Lets a computer's keyboard work the keypad on screen, wherever the focus is. */
export function useHardwareKeys({press, erase, call, paste}) {
  const onKeyDown = useEffectEvent(event => {
    const {key, ctrlKey, metaKey, target} = event;
    if (ctrlKey || metaKey || isMeantElsewhere(event)) {
      return;
    }
    if (/^[\d*#+]$/.test(key)) {
      // Otherwise Enter would press whichever button was last clicked.
      target.blur();
      press(key);
    } else if (key === 'Backspace') {
      erase?.();
    } else if (key === 'Enter' && target === document.body) {
      call?.();
    }
  });

  const onPaste = useEffectEvent(event => {
    if (!isMeantElsewhere(event)) {
      document.activeElement.blur();
      paste?.(event.clipboardData.getData('text'));
    }
  });

  const onScreen = useIsFocused();
  useEffect(() => {
    if (onScreen) {
      const listening = new AbortController();
      const {signal} = listening;
      document.addEventListener('keydown', onKeyDown, {signal, capture: true});
      document.addEventListener('paste', onPaste, {signal});
      return () => listening.abort();
    }
  }, [onScreen]);
}
