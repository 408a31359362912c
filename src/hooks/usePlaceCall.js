import {onlineManager, useMutation} from '@tanstack/react-query';
import {isEmergencyNumber, Refusal} from '#contract';
import {openPhoneDialer} from '../utils/device';
import {useCallRefusal} from './useCallRefusal';
import {useServices} from './useServices';

async function callEmergency(digits) {
  try {
    await openPhoneDialer(digits);
  } catch {
    throw new Error(`This device cannot call ${digits}. Use a phone.`);
  }
}

/** `placeCall(e164)` starts a recorded call, or tells the user why not. */
export function usePlaceCall() {
  const {callService} = useServices();
  const explain = useCallRefusal();

  const {mutate, isPending} = useMutation({
    async mutationFn(number) {
      if (isEmergencyNumber(number)) {
        return callEmergency(number.replace(/\D/g, ''));
      }
      if (!onlineManager.isOnline()) {
        throw new Refusal('offline', 'No connection');
      }
      return callService.dial(number);
    },
    onError(refusal, number) {
      explain(refusal, () => mutate(number));
    },
  });
  return {placeCall: mutate, placing: isPending};
}
