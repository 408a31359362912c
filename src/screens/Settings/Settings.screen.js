import {
  ErrorState,
  LoadingState,
  OfflineBanner,
  Page,
  Row,
  Section,
  StackHeader,
} from '../../components/common';
import {PermissionList} from '../../components/feature/onboarding/PermissionList';
import {ArchiveSettings} from '../../components/feature/recordings/ArchiveSettings';
import {CallSettings} from '../../components/feature/settings/CallSettings';
import {EmailRow} from '../../components/feature/settings/EmailRow';
import {useAccount} from '../../hooks/useAccount';
import {useLeaving} from '../../hooks/useLeaving';
import {useSheet} from '../../hooks/useSheet';

export function SettingsScreen() {
  const {data: account, error, isLoading, refetch} = useAccount();
  const {signOut, deleteAccount} = useLeaving();
  const openSheet = useSheet();

  return (
    <Page header={<StackHeader title="Settings" />}>
      <OfflineBanner detail="Changes to your account need one." />
      {account && <CallSettings account={account} />}
      {isLoading && <LoadingState />}
      {!account && error && <ErrorState error={error} onRetry={refetch} />}
      <ArchiveSettings />
      <PermissionList title="Permissions" />
      <Section title="Account">
        {account && <EmailRow email={account.user.email} />}
        <Row
          icon="devices"
          title="Signed-in devices"
          onPress={() => openSheet('devices', {title: 'Signed-in devices'})}
        />
        <Row icon="logout" title="Sign out" onPress={signOut} />
        <Row
          danger
          icon="trash-can-outline"
          title="Delete account"
          detail="Removes all recordings"
          onPress={deleteAccount}
        />
      </Section>
    </Page>
  );
}
