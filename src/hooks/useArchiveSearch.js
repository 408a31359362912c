import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {firstCharacters} from '#contract';
import {selectTagId} from '../stores/slices/tagEdits';
import {NO_FILTERS, toSearchFilters} from '../utils/archive/filters';
import {useAddressBook} from './useAddressBook';
import {useTags} from './useTags';

const PAGE_SIZE = 20;
// The server's limits for one search.
const MOST_CHARACTERS = 200;
const MOST_NUMBERS = 5000;

/** What is typed and chosen, and the `search` it amounts to: null for none. */
export function useArchiveSearch() {
  const [text, setText] = useState('');
  const [chosen, setFilters] = useState(NO_FILTERS);
  const {numbersFor} = useAddressBook();
  const query = useDeferredValue(firstCharacters(text.trim(), MOST_CHARACTERS));

  const chosenTagId = useSelector(state => selectTagId(state, chosen.tagId));
  // A tag that has been deleted filters nothing.
  const tagId = useTags().tags.find(({id}) => id === chosenTagId)?.id ?? '';
  const filters = useMemo(() => ({...chosen, tagId}), [chosen, tagId]);

  const search = useMemo(
    () =>
      query || Object.values(filters).some(Boolean)
        ? {
            query,
            // Names stay on the device; the server gets their numbers.
            numbers: numbersFor(query).slice(0, MOST_NUMBERS),
            filters: toSearchFilters(filters),
            limit: PAGE_SIZE,
          }
        : null,
    [query, filters, numbersFor],
  );

  function clear() {
    setText('');
    setFilters(NO_FILTERS);
  }

  return {text, setText, filters, setFilters, clear, search};
}
