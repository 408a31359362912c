import {useDispatch, useSelector} from 'react-redux';
import {CARRIERS, OTHER_CARRIER} from '../constants/carriers';
import {carrierChosen, selectForwarding} from '../stores/slices/forwarding';
import {codesFor} from '../utils/forwardingCodes';
import {countryOf} from '../utils/ownNumber';
import {useAccount} from './useAccount';
import {useSheet} from './useSheet';

const carriersFrom = home => [
  ...CARRIERS.filter(({country}) => country === home),
  ...CARRIERS.filter(({country}) => country !== home),
  OTHER_CARRIER,
];

export function useCarrier() {
  const {carrier} = useSelector(selectForwarding);
  const {data: account} = useAccount();
  const dispatch = useDispatch();
  const openSheet = useSheet();
  const lineE164 = account?.recorderLine?.numberE164;

  async function choose() {
    const carriers = carriersFrom(countryOf(account?.user.phoneE164 ?? ''));
    const chosen = await openSheet('menu', {
      title: 'Who is your carrier?',
      options: carriers.map(option => {
        const selected = option.name === carrier?.name;
        return {
          value: selected ? carrier : option,
          label: option.name,
          selected,
        };
      }),
    });
    if (chosen) {
      dispatch(carrierChosen(chosen));
    }
    return chosen;
  }

  async function editCodes() {
    const edited = await openSheet('carrierCodes', {
      title: 'Forwarding codes',
      codes: codesFor(carrier, lineE164),
      lineE164,
    });
    if (edited) {
      dispatch(carrierChosen({...carrier, ...edited}));
    }
  }

  return {
    carrier,
    lineE164,
    codes: codesFor(carrier, lineE164),
    choose,
    editCodes,

    /** Asks for the carrier if it is not known yet. Resolves with `{carrier, codes}` unless dismissed. */
    async settle() {
      const known = carrier ?? (await choose());
      return known && {carrier: known, codes: codesFor(known, lineE164)};
    },
  };
}
