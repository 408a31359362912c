import {useSelector} from 'react-redux';
import {useOnline} from '../../../../hooks/useOnline';
import {selectTagEdits} from '../../../../stores/slices/tagEdits';
import {countOf} from '../../../../utils/archive/wording';
import {Banner, OfflineBanner} from '../../../common';

/** Says that what `query` shows is a saved copy, and why. */
export function ArchiveBanner({
  query,
  detail = 'Showing what is saved here.',
  style,
}) {
  const online = useOnline();
  const waiting = useSelector(selectTagEdits).length;
  if (!online) {
    const queued = `${countOf(waiting, 'tag edit')} will sync later.`;
    return (
      <OfflineBanner detail={waiting > 0 ? queued : detail} style={style} />
    );
  }
  return (
    query.isRefetchError && (
      <Banner
        role="status"
        icon="cloud-alert-outline"
        title="Could not refresh."
        message="Showing what is saved here."
        action={{label: 'Try again', onPress: () => query.refetch()}}
        style={style}
      />
    )
  );
}
