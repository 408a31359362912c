import {Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  saveForwardingContacts,
  showContactCard,
} from '../api/line/forwardingContacts';
import {ROUTES} from '../navigator/config/routeNames';
import {
  contactsSaved,
  selectForwarding,
  stateDialled,
} from '../stores/slices/forwarding';
import {openPhoneDialer} from '../utils/device';
import {CONTACT_NAMES} from '../utils/forwardingCodes';
import {checkPermission} from '../utils/permissions';
import {onReturn} from '../utils/returning';
import {useAccount} from './useAccount';
import {useCarrier} from './useCarrier';
import {useGoTo} from './useGoTo';
import {useSheet} from './useSheet';
import {useToast} from './useToast';

/** Switches the carrier's forwarding. Nothing here needs a connection. */
export function useRecorder() {
  const line = useAccount().data?.recorderLine;
  const {dialledState} = useSelector(selectForwarding);
  const {settle, lineE164} = useCarrier();
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const openSheet = useSheet();
  const {showToast} = useToast();
  const state = dialledState ?? line?.state ?? 'unknown';

  /** Resolves with whether the phone could take the code. `onBack` runs when the user returns. */
  async function handToPhone(target, codes, onBack) {
    if (Platform.OS === 'android') {
      await openPhoneDialer(codes[target]);
      onReturn(onBack);
      return true;
    }
    // iOS refuses links that hold * or #, so the user dials from the contact's card.
    if (
      Platform.OS === 'ios' &&
      codes.on &&
      (await checkPermission('contacts')) === 'granted'
    ) {
      const cards = await saveForwardingContacts(codes);
      dispatch(contactsSaved(codes));
      showContactCard(cards[target]).then(onBack, onBack);
      return true;
    }
    return false;
  }

  async function turn(target) {
    const {carrier, codes} = (await settle()) ?? {};
    if (!carrier) {
      return;
    }
    const byHand = () =>
      openSheet('dialCode', {
        title: CONTACT_NAMES[target],
        code: codes?.[target],
        note: carrier.note,
        target,
        lineE164,
      });

    // No phone says whether the code was dialed, so the user can take it back.
    const offerUndo = () =>
      showToast(`Recorder ${target}. Didn’t dial?`, {
        action: {label: 'Undo', onPress: undo},
      });
    function mark(done) {
      if (done) {
        dispatch(stateDialled(target));
        offerUndo();
      }
    }
    function undo() {
      dispatch(stateDialled(state));
      showToast('Undone.', {
        action: {label: 'Try another way', onPress: () => byHand().then(mark)},
      });
    }

    const handedOver =
      codes && (await handToPhone(target, codes, offerUndo).catch(() => false));
    mark(handedOver || (await byHand()));
  }

  return {
    state,
    released: line === null,
    turnOn: async () => (line ? turn('on') : goTo(ROUTES.ForwardingSetup)),
    turnOff: () => turn('off'),
  };
}
