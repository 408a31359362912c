import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {callCheckQuery} from '../api/calls';
import {selectCall} from '../stores/slices/call';
import {
  judgeKeys,
  keysAfterEdit,
  keysForPasted,
  keysIn,
} from '../utils/dialling';
import {useAccount} from './useAccount';
import {useAddressBook} from './useAddressBook';
import {useOnline} from './useOnline';
import {usePlaceCall} from './usePlaceCall';

const KEYS_BEFORE_SUGGESTING = 3;
const NOT_WHOLE = {
  verdict: 'refused',
  reason: 'Enter 10 digits, or +52 and 10 digits for Mexico.',
};

function selectDialledCallIsUp(state) {
  const call = selectCall(state);
  return call?.direction === 'outbound' && call.phase === 'active';
}

// Only the server knows a Mexican landline from a mobile.
function useDestination(keys, account) {
  const judged = judgeKeys(keys, {
    ownE164: account?.user.phoneE164,
    lineE164: account?.recorderLine?.numberE164,
  });
  const {error} = useQuery({
    ...callCheckQuery(judged.e164),
    enabled: judged.verdict === 'needs_lookup',
  });
  return error?.code === 'destination'
    ? {...judged, verdict: 'refused', reason: error.details.reason}
    : judged;
}

export function useDialer() {
  const [keys, setKeys] = useState('');
  const [triedKeys, setTriedKeys] = useState(null);
  const {data: account} = useAccount();
  const {search} = useAddressBook();
  const {placeCall, placing} = usePlaceCall();
  const online = useOnline();
  const destination = useDestination(keys, account);
  const {verdict, e164} = destination;

  // A number that was busy or refused stays, for another try.
  const connected = useSelector(selectDialledCallIsUp);
  useEffect(() => {
    if (connected) {
      setKeys('');
    }
  }, [connected]);

  const emergency = verdict === 'emergency';
  const canCall = emergency || (online && keys !== '' && verdict !== 'refused');
  const suggestion = useMemo(
    () =>
      keys.length < KEYS_BEFORE_SUGGESTING || emergency
        ? undefined
        : search(keys)[0],
    [emergency, keys, search],
  );

  return {
    keys,
    destination: keys === triedKeys ? NOT_WHOLE : destination,
    ownE164: account?.user.phoneE164,
    suggestion,
    online,
    canCall,
    placing,
    press: key => setKeys(typed => keysIn(typed + key)),
    erase: () => setKeys(typed => typed.slice(0, -1)),
    edit: text => setKeys(keysAfterEdit(keys, text)),
    paste: text => setKeys(keysForPasted(text)),
    call() {
      if (canCall && verdict === 'incomplete') {
        setTriedKeys(keys);
      } else if (canCall && (emergency || !placing)) {
        placeCall(e164 ?? keys);
      }
    },
  };
}
