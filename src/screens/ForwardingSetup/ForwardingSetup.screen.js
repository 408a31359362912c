import {
  Banner,
  Button,
  ErrorState,
  LoadingState,
  OfflineBanner,
  Page,
  StackHeader,
} from '../../components/common';
import {CarrierStep} from '../../components/feature/forwarding/CarrierStep';
import {ContactsStep} from '../../components/feature/forwarding/ContactsStep';
import {LineCard} from '../../components/feature/forwarding/LineCard';
import {ManualCard} from '../../components/feature/forwarding/ManualCard';
import {ReleasedLine} from '../../components/feature/forwarding/ReleasedLine';
import {RingingLimit} from '../../components/feature/forwarding/RingingLimit';
import {TestStep} from '../../components/feature/forwarding/TestStep';
import {useAccount} from '../../hooks/useAccount';
import {useGoTo} from '../../hooks/useGoTo';
import {useRinging} from '../../hooks/useRinging';
import {ROUTES} from '../../navigator/config/routeNames';

function Steps() {
  const {data, error, isLoading, refetch} = useAccount();
  const {canRing, allow} = useRinging();
  if (!data) {
    return isLoading ? (
      <LoadingState />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );
  }
  if (!data.recorderLine) {
    return <ReleasedLine />;
  }
  return (
    <>
      <OfflineBanner detail="The codes still work. The test needs a connection." />
      <LineCard lineE164={data.recorderLine.numberE164} />
      <Banner
        icon="alert-outline"
        message="Your carrier may charge for forwarded calls."
      />
      {!canRing && (
        <Banner
          kind="danger"
          icon="bell-off-outline"
          message="Notifications are off, so forwarded calls go to voicemail."
          action={{label: 'Allow notifications', onPress: allow}}
        />
      )}
      <CarrierStep />
      <ContactsStep />
      <TestStep ownE164={data.user.phoneE164} />
      <ManualCard lineE164={data.recorderLine.numberE164} />
      <RingingLimit />
    </>
  );
}

export function ForwardingSetupScreen() {
  const goTo = useGoTo();
  return (
    <Page
      header={<StackHeader title="Forwarding Setup" />}
      footer={
        <Button
          kind="quiet"
          label="Go to recordings"
          onPress={() => goTo(ROUTES.Home)}
        />
      }>
      <Steps />
    </Page>
  );
}
