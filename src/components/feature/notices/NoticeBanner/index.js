import {useCallerName} from '../../../../hooks/useAddressBook';
import {useDates} from '../../../../hooks/useClock';
import {useGoTo} from '../../../../hooks/useGoTo';
import {usePlaceCall} from '../../../../hooks/usePlaceCall';
import {useRinging} from '../../../../hooks/useRinging';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {describeNotice} from '../../../../utils/noticeWords';
import {AppText, Banner, Button} from '../../../common';

/** `onLeave` runs before an action opens another screen. */
export function NoticeBanner({notice, onDismiss, onLeave, children}) {
  const {recordingId, remoteE164} = notice;
  const caller = useCallerName(remoteE164);
  const {canRing, allow} = useRinging();
  const {placeCall, placing} = usePlaceCall();
  const {formatDayAndClock} = useDates();
  const goTo = useGoTo();
  const {icon, title, why, remedy} = describeNotice(notice, caller);

  const link = (label, route, params) => (
    <Button
      kind="link"
      label={label}
      onPress={() => {
        onLeave?.();
        goTo(route, params);
      }}
    />
  );

  return (
    <Banner
      icon={icon}
      title={title}
      message={
        <>
          {why}
          <AppText variant="caption" tone="muted">
            {`\n${formatDayAndClock(notice.at)}`}
          </AppText>
        </>
      }
      onDismiss={onDismiss}>
      {recordingId && link('Listen', ROUTES.RecordingDetail, {recordingId})}
      {remedy === 'plan' && link('See plans', ROUTES.Plan)}
      {remedy === 'forwarding' &&
        link('Check forwarding', ROUTES.ForwardingSetup)}
      {remedy === 'notifications' && !canRing && (
        <Button kind="link" label="Allow notifications" onPress={allow} />
      )}
      {!remedy && remoteE164 && (
        <Button
          kind="link"
          label="Call back"
          busy={placing}
          onPress={() => placeCall(remoteE164)}
        />
      )}
      {children}
    </Banner>
  );
}
