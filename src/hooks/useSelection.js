import {useCallback, useMemo, useState} from 'react';
import {SELECTION_LIMIT} from '../api/recordings';
import {useBackButton} from './useBackButton';

const byId = recordings =>
  new Map(recordings.slice(0, SELECTION_LIMIT).map(row => [row.id, row]));

/** The recordings ticked in a list. */
export function useSelection() {
  const [picked, setPicked] = useState(null);
  const end = useCallback(() => setPicked(null), []);
  useBackButton(picked !== null, end);

  return useMemo(() => {
    const recordings = [...(picked?.values() ?? [])];
    const has = ({id}) => Boolean(picked?.has(id));
    const select = rows => setPicked(byId(rows));
    return {
      active: picked !== null,
      recordings,
      has,
      select,
      toggle: row =>
        select(
          has(row)
            ? recordings.filter(({id}) => id !== row.id)
            : [...recordings, row],
        ),
      end,
    };
  }, [picked, end]);
}
