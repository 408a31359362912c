import {useController} from 'react-hook-form';
import {TextField} from '../../core/TextField';

/** `format(text, previous)` rewrites the text as it is typed. */
export function FormText({control, name, format = text => text, ...props}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => field.onChange(format(text, field.value))}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
