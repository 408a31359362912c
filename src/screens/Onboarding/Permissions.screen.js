import {
  AppText,
  Button,
  Page,
  Section,
  StackHeader,
} from '../../components/common';
import {PermissionRow} from '../../components/feature/onboarding/PermissionRow';
import {ROUTES} from '../../navigator/config/routeNames';
import {styles} from './Onboarding.style';

export function PermissionsScreen({navigation}) {
  return (
    <Page
      header={<StackHeader />}
      contentStyle={styles.step}
      footer={
        <Button
          label="Continue"
          onPress={() => navigation.navigate(ROUTES.SignInNumber)}
        />
      }>
      <AppText heading variant="display">
        {'What Saidso\nneeds, and why'}
      </AppText>
      <AppText variant="small">
        You can go on without any of these, and allow them later in Settings.
      </AppText>
      <Section>
        <PermissionRow name="microphone" />
        <PermissionRow name="notifications" />
        <PermissionRow name="contacts" />
      </Section>
    </Page>
  );
}
