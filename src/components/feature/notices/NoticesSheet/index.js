import {useNotices} from '../../../../hooks/useNotices';
import {Button, SheetBody} from '../../../common';
import {NoticeBanner} from '../NoticeBanner';

export function NoticesSheet({title, close}) {
  const {notices, dismiss} = useNotices();

  function remove(read) {
    if (read.length > 0) {
      dismiss(read);
    }
    if (read.length === notices.length) {
      close();
    }
  }

  return (
    <SheetBody title={title}>
      {notices.map(notice => (
        <NoticeBanner
          key={notice.id}
          notice={notice}
          onDismiss={() => remove([notice])}
          onLeave={close}
        />
      ))}
      <Button
        kind="quiet"
        label="Dismiss all"
        onPress={() => remove(notices)}
      />
    </SheetBody>
  );
}
