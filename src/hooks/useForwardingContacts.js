import {useMutation} from '@tanstack/react-query';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {saveForwardingContacts} from '../api/line/forwardingContacts';
import {contactsSaved, selectForwarding} from '../stores/slices/forwarding';
import {useCarrier} from './useCarrier';
import {usePermission} from './usePermission';

const NOT_ALLOWED =
  'Saidso has no access to your contacts. Tap again to allow it, or skip this step: the switch below works without them.';

export function useForwardingContacts() {
  const {savedCodes} = useSelector(selectForwarding);
  const carrier = useCarrier();
  const permission = usePermission('contacts');
  const dispatch = useDispatch();

  const saving = useMutation({
    async mutationFn() {
      const codes = (await carrier.settle())?.codes;
      if (!codes) {
        return;
      }
      if ((await permission.ask()) !== 'granted') {
        throw new Error(NOT_ALLOWED);
      }
      await saveForwardingContacts(codes);
      dispatch(contactsSaved(codes));
    },
  });

  const saved = savedCodes !== null;
  const current = shallowEqual(savedCodes, carrier.codes);
  return {
    upToDate: saved && current,
    outdated: saved && !current,
    busy: saving.isPending,
    error: saving.error,
    save: () => saving.mutate(),
  };
}
