import {Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import {usePurchasePrompt} from './usePurchasePrompt';
import {useSheet} from './useSheet';
import {useToast} from './useToast';

const MICROPHONE_HELP = {
  title: 'Saidso needs the microphone',
  cancelLabel: 'Not now',
  ...Platform.select({
    web: {
      message:
        'Without it, the other person cannot hear you. Check that one is plugged in, and allow it in this site’s settings, beside the address bar.',
      confirmLabel: 'Try again',
    },
    default: {
      message:
        'Without it, the other person cannot hear you. Allow the microphone in your phone’s settings.',
      confirmLabel: 'Open settings',
      onConfirm: () => openSettings(),
    },
  }),
};

/** `explain(refusal, retry)` says why a call cannot start, and offers the way on. */
export function useCallRefusal() {
  const openSheet = useSheet();
  const promptPurchase = usePurchasePrompt();
  const {showError} = useToast();

  return async (refusal, retry) => {
    const {code, details} = refusal;
    if (code === 'add_credit' || code === 'subscribe') {
      await promptPurchase(refusal);
    } else if (code === 'microphone') {
      const confirmed = await openSheet('confirm', MICROPHONE_HELP);
      if (confirmed && Platform.OS === 'web') {
        retry();
      }
    } else if (code === 'destination' && details?.reason) {
      showError({message: `Destination not supported. ${details.reason}`});
    } else if (code !== 'cancelled') {
      showError(refusal);
    }
  };
}
