import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {InlineError} from '../../InlineError';
import {AppText} from '../AppText';
import {styles} from './style';

export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText aria-hidden variant="small" weight="medium">
          {label}
        </AppText>
      ) : null}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error && styles.invalid,
        ]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </View>
      <InlineError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
