import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {callersQuery} from '../api/recordings/queries';
import {groupCallers} from '../utils/archive/callerGroups';
import {useAddressBook} from './useAddressBook';

export function useCallerGroups({enabled}) {
  const query = useQuery({...callersQuery, enabled});
  const {nameFor} = useAddressBook();
  const callers = enabled ? query.data : undefined;
  const groups = useMemo(
    () => groupCallers(callers ?? [], nameFor),
    [callers, nameFor],
  );
  return {groups, query};
}
