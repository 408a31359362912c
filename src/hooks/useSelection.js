import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {SELECTION_LIMIT} from '../api/recordings';

const byId = recordings =>
  new Map(recordings.slice(0, SELECTION_LIMIT).map(row => [row.id, row]));

/** The recordings ticked in a list. */
export function useSelection() {
  const [picked, setPicked] = useState(null);
  const active = picked !== null;

  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') {
        return undefined;
      }
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setPicked(null);
        return true;
      });
      return () => back.remove();
    }, [active]),
  );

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
      end: () => setPicked(null),
    };
  }, [picked]);
}
