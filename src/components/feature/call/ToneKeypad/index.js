import {useState} from 'react';
import {useHardwareKeys} from '../../../../hooks/useHardwareKeys';
import {useServices} from '../../../../hooks/useServices';
import {AppText} from '../../../common';
import {Keypad} from '../Keypad';

const DIGITS_SHOWN = 18;

/** Sends tones to the far end, for menus and extensions. */
export function ToneKeypad() {
  const {callService} = useServices();
  const [sent, setSent] = useState('');

  function press(key) {
    if (key !== '+') {
      callService.sendDigit(key);
      setSent(before => (before + key).slice(-DIGITS_SHOWN));
    }
  }
  useHardwareKeys({press});

  return (
    <>
      <AppText center variant="heading" tone="highlight" numberOfLines={1}>
        {sent || '\u00a0'}
      </AppText>
      <Keypad onKey={press} />
    </>
  );
}
