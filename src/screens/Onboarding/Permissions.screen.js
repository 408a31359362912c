import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {Platform} from 'react-native';
import {AppText, Button, Page, StackHeader} from '../../components/common';
import {PermissionList} from '../../components/feature/onboarding/PermissionList';
import {PERMISSION_NAMES} from '../../constants/permissions';
import {permissionKey} from '../../hooks/usePermission';
import {ROUTES} from '../../navigator/config/routeNames';
import {askPermission} from '../../utils/permissions';
import {styles} from './Onboarding.style';

export function PermissionsScreen({navigation}) {
  const [answered, setAnswered] = useState([]);
  const queryClient = useQueryClient();
  const askTheRest = useMutation({
    async mutationFn() {
      // A browser's question can be left unanswered for ever, so it waits until it is needed.
      const names = Platform.OS === 'web' ? [] : PERMISSION_NAMES;
      for (const name of names.filter(each => !answered.includes(each))) {
        queryClient.setQueryData(
          permissionKey(name),
          await askPermission(name),
        );
      }
    },
    onSettled: () => navigation.navigate(ROUTES.SignInNumber),
  });

  return (
    <Page
      header={<StackHeader />}
      contentStyle={styles.step}
      footer={
        <Button
          label="Continue"
          busy={askTheRest.isPending}
          onPress={() => askTheRest.mutate()}
        />
      }>
      <AppText heading variant="display">
        {'What Saidso\nneeds, and why'}
      </AppText>
      <AppText variant="small">
        You can go on without any of these, and allow them later in Settings.
      </AppText>
      <PermissionList
        onAnswer={name => setAnswered(names => [...names, name])}
      />
    </Page>
  );
}
