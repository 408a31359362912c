import {useState} from 'react';
import {View} from 'react-native';
import {codeField, emailField} from '#contract';
import {confirmEmail, requestEmailCode} from '../../../../api/account';
import {useAccountChange} from '../../../../hooks/useAccountChange';
import {useFieldForm} from '../../../../hooks/useFieldForm';
import {useUnsavedText} from '../../../../hooks/useSheet';
import {Button, FormCode, FormText, SheetBody} from '../../../common';
import {Resend} from '../../onboarding/Resend';

export function EmailSheet({title, close, dismiss}) {
  const [sent, setSent] = useState(null);
  const confirmation = useAccountChange(confirmEmail);
  const code = useFieldForm({
    schema: codeField,
    async onSubmit(digits) {
      await confirmation.mutateAsync(digits);
      close(true);
    },
  });
  const address = useFieldForm({schema: emailField, onSubmit: sendTo});
  useUnsavedText(address.changed);

  async function sendTo(email) {
    const {resendAfterSec} = await requestEmailCode(email);
    code.clear();
    setSent({email, resendAt: Date.now() + resendAfterSec * 1000});
  }

  return sent ? (
    <SheetBody title="Enter the code" message={`Sent to ${sent.email}`}>
      <View>
        <FormCode {...code.field} onComplete={code.submit} />
        <Resend
          at={sent.resendAt}
          onPress={() => sendTo(sent.email).catch(code.refuse)}>
          <Button
            kind="link"
            label="Change address"
            onPress={() => setSent(null)}
          />
        </Resend>
      </View>
      <Button label="Verify" busy={code.busy} onPress={code.submit} />
    </SheetBody>
  ) : (
    <SheetBody
      title={title}
      message="Once it is verified, you can get sign-in codes there. Saidso sends nothing else to it.">
      <FormText
        {...address.field}
        label="Address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        inputMode="email"
        onSubmitEditing={address.submit}
      />
      <Button label="Send code" busy={address.busy} onPress={address.submit} />
      <Button kind="quiet" label="Cancel" onPress={dismiss} />
    </SheetBody>
  );
}
