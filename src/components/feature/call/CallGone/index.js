import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useGoTo} from '../../../../hooks/useGoTo';
import {useOnline} from '../../../../hooks/useOnline';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {selectConnected} from '../../../../stores/slices/call';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Page,
  StackHeader,
} from '../../../common';

// A call that still rings is announced just after the app connects.
const ANNOUNCED_WITHIN_MS = 1500;

/** Where a link to a call leads until that call arrives, or turns out to be over. */
export function CallGone() {
  const goTo = useGoTo();
  const online = useOnline();
  const connected = useSelector(selectConnected);
  const [gone, setGone] = useState(false);

  useEffect(() => {
    if (connected) {
      const timer = setTimeout(setGone, ANNOUNCED_WITHIN_MS, true);
      return () => clearTimeout(timer);
    }
  }, [connected]);

  return (
    <Page header={<StackHeader title="Call" />}>
      {gone && (
        <EmptyState
          icon="phone-missed-outline"
          title="This call is no longer ringing"
          message="If it was recorded or the caller left a message, it is in your recordings."
          action={{label: 'Go to recordings', onPress: () => goTo(ROUTES.Home)}}
        />
      )}
      {!gone && online && <LoadingState label="Finding your call…" />}
      {!gone && !online && <ErrorState />}
    </Page>
  );
}
