import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

/**
 * A form of one input: spread `field` on it. A refusal from `onSubmit` shows
 * beside the input, which keeps its text.
 */
export function useFieldForm({schema, initialValue = '', onSubmit}) {
  const {control, formState, handleSubmit, reset, setError} = useForm({
    defaultValues: {value: initialValue},
    resolver: zodResolver(z.object({value: schema})),
  });
  // Autofill and Enter can both submit before the next render.
  const sending = useRef(false);
  const refuse = ({message}) =>
    setError('value', {message}, {shouldFocus: true});

  async function send(value, choice) {
    if (sending.current) {
      return;
    }
    sending.current = true;
    try {
      await onSubmit(value, choice);
    } catch (error) {
      refuse(error);
    } finally {
      sending.current = false;
    }
  }

  const submitWith = choice => handleSubmit(({value}) => send(value, choice))();
  return {
    field: {control, name: 'value'},
    busy: formState.isSubmitting,
    changed: formState.isDirty,
    submit: () => submitWith(),
    submitWith,
    clear: () => reset(),
    refuse,
  };
}
