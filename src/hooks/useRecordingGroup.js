import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {formatNumber} from '#contract';
import {selectTagId} from '../stores/slices/tagEdits';
import {callerFromParam} from '../utils/archive/callerGroups';
import {useCallerName} from './useAddressBook';
import {useCallerGroups} from './useCallerGroups';
import {useRecordingsByDay} from './useRecordings';
import {useTags} from './useTags';

/** The recordings of one tag, or of one caller under all of their numbers, that `within` finds. */
export function useRecordingGroup(params = {}, within) {
  const tagId = useSelector(state => selectTagId(state, params.tagId));
  const tag = useTags().tags.find(({id}) => id === tagId);
  const e164 = callerFromParam(params.caller);
  const callerName = useCallerName(e164);
  const {groups} = useCallerGroups({enabled: !tagId});
  const caller = groups.find(({numbers}) => numbers.includes(e164));

  const search = useMemo(
    () => ({
      ...within,
      filters: {
        ...within?.filters,
        ...(tagId ? {tagId} : {callers: caller?.numbers ?? [e164]}),
      },
    }),
    [within, tagId, caller, e164],
  );
  const about = tagId
    ? {
        kind: 'Tag',
        name: tag?.name,
        count: tag?.count,
        avatar: {icon: 'tag-outline'},
      }
    : {
        kind: 'Caller',
        name: callerName,
        count: caller?.count,
        avatar: {name: caller?.name},
        numbers: caller?.name ? caller.numbers.map(formatNumber) : [],
      };

  return {tag, about, ...useRecordingsByDay(search, {keepPrevious: true})};
}
