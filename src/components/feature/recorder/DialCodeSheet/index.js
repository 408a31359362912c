import Clipboard from '@react-native-clipboard/clipboard';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {Platform} from 'react-native';
import {openPhoneDialer} from '../../../../utils/device';
import {
  AppText,
  Button,
  Card,
  IconButton,
  InlineError,
  SheetBody,
} from '../../../common';
import {ManualCard} from '../../forwarding/ManualCard';
import {styles} from './style';

/** For when the app cannot hand the code to a dialer. Closes with true once it is done. */
export function DialCodeSheet({title, target, code, note, lineE164, close}) {
  const [copied, setCopied] = useState(false);
  const dial = useMutation({
    mutationFn: () => openPhoneDialer(code),
    onSuccess: () => close(true),
  });
  const mayHaveDialer = Boolean(code) && Platform.OS === 'web';

  return (
    <SheetBody
      title={title}
      message={
        code
          ? `Dial this code on your phone’s keypad to turn forwarding ${target}.`
          : (note ?? 'Your carrier has no code for this.')
      }>
      {code && (
        <Card style={styles.code}>
          <AppText selectable variant="heading" style={styles.digits}>
            {code}
          </AppText>
          <IconButton
            icon={copied ? 'check' : 'content-copy'}
            tone="highlight"
            label={copied ? 'Copied' : 'Copy code'}
            onPress={() => {
              Clipboard.setString(code);
              setCopied(true);
            }}
          />
        </Card>
      )}
      <ManualCard target={target} lineE164={lineE164} />
      <InlineError message={dial.error?.message} />
      {mayHaveDialer && (
        <Button
          icon="phone"
          label="Dial from this device"
          busy={dial.isPending}
          onPress={() => dial.mutate()}
        />
      )}
      <Button
        kind={mayHaveDialer ? 'quiet' : 'main'}
        label={`I turned it ${target}`}
        onPress={() => close(true)}
      />
    </SheetBody>
  );
}
