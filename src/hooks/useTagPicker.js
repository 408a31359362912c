import {countOf} from '../utils/archive/wording';
import {useSheet} from './useSheet';

/** Opens the tags of some recordings, and resolves with true unless it is dismissed. */
export function useTagPicker() {
  const openSheet = useSheet();
  return recordings =>
    openSheet('tagPicker', {
      title:
        recordings.length === 1
          ? 'Tags'
          : `Tag ${countOf(recordings.length, 'recording')}`,
      recordings,
    });
}
