import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {View} from 'react-native';
import {codeField, formatNumber} from '#contract';
import {
  AppText,
  Banner,
  Button,
  FormCode,
  Page,
  StackHeader,
} from '../../components/common';
import {Resend} from '../../components/feature/onboarding/Resend';
import {useFieldForm} from '../../hooks/useFieldForm';
import {useSignIn} from '../../hooks/useSignIn';
import {ROUTES} from '../../navigator/config/routeNames';
import {styles} from './Onboarding.style';

const CHANNELS = {
  sms: {
    title: 'Enter the code\nwe texted you',
    sentTo: number => `Sent to ${number}`,
    other: {channel: 'email', label: 'E-mail it instead'},
  },
  email: {
    title: 'Enter the code\nfrom your e-mail',
    // The server does not say which numbers have an account or an address.
    sentTo: number =>
      `If ${number} has an address verified in Settings, the code went there.`,
    other: {channel: 'sms', label: 'Text it instead'},
  },
};

export function SignInCodeScreen({navigation}) {
  const {sent, sendCode, verify} = useSignIn();
  const form = useFieldForm({schema: codeField, onSubmit: verify});
  const resend = useMutation({
    mutationFn: channel => sendCode(sent.phoneE164, channel),
    onSuccess: form.clear,
    onError: form.refuse,
  });

  // A reloaded browser tab no longer knows the number.
  useEffect(() => {
    if (!sent) {
      navigation.popTo(ROUTES.SignInNumber);
    }
  }, [sent, navigation]);
  if (!sent) {
    return <Page />;
  }

  const {title, sentTo, other} = CHANNELS[sent.channel];
  return (
    <Page
      header={<StackHeader />}
      contentStyle={styles.step}
      footer={<Button label="Verify" busy={form.busy} onPress={form.submit} />}>
      <View>
        <AppText heading variant="display">
          {title}
        </AppText>
        <View style={styles.sentTo}>
          <AppText variant="small">
            {sentTo(formatNumber(sent.phoneE164))}
          </AppText>
          <Button
            kind="link"
            label="Change"
            aria-label="Change number"
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
      <View>
        <FormCode {...form.field} onComplete={form.submit} />
        <Resend
          at={sent.resendAt}
          busy={resend.isPending}
          onPress={() => resend.mutate(sent.channel)}>
          <Button
            kind="link"
            label={other.label}
            disabled={resend.isPending}
            onPress={() => resend.mutate(other.channel)}
          />
        </Resend>
      </View>
      <Banner
        kind="plain"
        icon="shield-check-outline"
        message="People you call will see this number as your caller ID."
      />
    </Page>
  );
}
