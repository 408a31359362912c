import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Platform, TextInput, View} from 'react-native';
import {CODE_LENGTH, readCode} from '../../../../utils/oneTimeCode';
import {AppText} from '../../core/AppText';
import {InlineError} from '../../InlineError';
import {styles} from './style';

/** Six boxes drawn under one real input, so paste, autofill and screen readers work. */
export function FormCode({control, name, onComplete}) {
  const {field, fieldState} = useController({control, name});
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(field.value.length, CODE_LENGTH - 1);

  function change(text) {
    const code = readCode(text, field.value);
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                focused && place === cursor && styles.current,
                fieldState.invalid && styles.invalid,
              ]}>
              <AppText variant="title" weight="semibold">
                {field.value[place]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          aria-label="6-digit code"
          aria-invalid={fieldState.invalid}
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance="dark"
          submitBehavior="submit"
          value={field.value}
          onChangeText={change}
          onSubmitEditing={onComplete}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}
