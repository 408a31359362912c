import {useOnline} from '../../../hooks/useOnline';
import {Banner} from '../Banner';

export function OfflineBanner({detail, style}) {
  return useOnline() ? null : (
    <Banner
      role="status"
      icon="cloud-off-outline"
      title={detail ? 'No connection.' : 'No connection'}
      message={detail}
      style={style}
    />
  );
}
