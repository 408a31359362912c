import {useFieldForm} from '../../../hooks/useFieldForm';
import {useUnsavedText} from '../../../hooks/useSheet';
import {Button} from '../core/Button';
import {FormText} from '../form/FormText';
import {SheetBody} from '../SheetBody';

export function PromptSheet({
  title,
  message,
  initialValue,
  schema,
  submitLabel = 'Save',
  onSubmit,
  close,
  dismiss,
  ...input
}) {
  const form = useFieldForm({
    schema,
    initialValue,
    async onSubmit(text) {
      await onSubmit?.(text);
      close(text);
    },
  });
  useUnsavedText(form.changed);

  return (
    <SheetBody title={title} message={message}>
      <FormText
        autoFocus
        autoComplete="off"
        {...(!input.multiline && {
          enterKeyHint: 'done',
          submitBehavior: 'submit',
          onSubmitEditing: form.submit,
        })}
        {...form.field}
        {...input}
      />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      <Button kind="quiet" label="Cancel" onPress={dismiss} />
    </SheetBody>
  );
}
