import {useQuery} from '@tanstack/react-query';
import {formatNumber} from '#contract';
import {addressBookQuery} from '../api/contacts';
import {EMPTY_ADDRESS_BOOK} from '../utils/addressBook';

/** Empty until the phone's contacts have been read, so nothing waits for them. */
export function useAddressBook() {
  const {data = EMPTY_ADDRESS_BOOK, refetch} = useQuery({
    ...addressBookQuery,
    refetchOnMount: false,
  });
  return {...data, refresh: refetch};
}

/** The contact's name, or else the number, or else "Unknown caller". */
export const useCallerName = e164 =>
  useAddressBook().nameFor(e164) ?? formatNumber(e164);
