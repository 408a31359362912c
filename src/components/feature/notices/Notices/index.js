import {useNotices} from '../../../../hooks/useNotices';
import {useSheet} from '../../../../hooks/useSheet';
import {Button} from '../../../common';
import {NoticeBanner} from '../NoticeBanner';

/** The newest notice, and a way to the rest. */
export function Notices() {
  const {notices, dismiss} = useNotices();
  const openSheet = useSheet();
  const [newest, ...older] = notices;

  return newest ? (
    <NoticeBanner notice={newest} onDismiss={() => dismiss([newest])}>
      {older.length > 0 && (
        <Button
          kind="link"
          label={`${older.length} more`}
          onPress={() => openSheet('notices', {title: 'While you were away'})}
        />
      )}
    </NoticeBanner>
  ) : null;
}
