import {ownNumberField} from '#contract';
import {
  AppText,
  Banner,
  Button,
  Page,
  StackHeader,
} from '../../components/common';
import {NumberField} from '../../components/feature/onboarding/NumberField';
import {useFieldForm} from '../../hooks/useFieldForm';
import {useSignIn} from '../../hooks/useSignIn';
import {ROUTES} from '../../navigator/config/routeNames';
import {styles} from './Onboarding.style';

export function SignInNumberScreen({navigation}) {
  const {sendCode} = useSignIn();
  const form = useFieldForm({
    schema: ownNumberField,
    async onSubmit(phoneE164, channel = 'sms') {
      await sendCode(phoneE164, channel);
      navigation.navigate(ROUTES.SignInCode);
    },
  });

  return (
    <Page
      header={<StackHeader />}
      contentStyle={styles.step}
      footer={
        <Button label="Send code" busy={form.busy} onPress={form.submit} />
      }>
      <AppText heading variant="display">
        {'What’s your\nmobile number?'}
      </AppText>
      <NumberField {...form.field} onSubmit={form.submit} />
      <Button
        kind="link"
        label="Get the code by e-mail"
        onPress={() => form.submitWith('email')}
        style={styles.link}
      />
      <Banner
        kind="plain"
        icon="scale-balance"
        message="Recording laws vary by place. Saidso tells both sides that a call is recorded, unless you turn that off."
      />
    </Page>
  );
}
