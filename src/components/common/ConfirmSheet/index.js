import {useMutation} from '@tanstack/react-query';
import {Button} from '../core/Button';
import {InlineError} from '../InlineError';
import {SheetBody} from '../SheetBody';

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  close,
  children,
}) {
  const confirm = useMutation({
    mutationFn: async () => onConfirm?.(),
    onSuccess: () => close(true),
  });
  return (
    <SheetBody title={title} message={message}>
      {children}
      <InlineError message={confirm.error?.message} />
      <Button
        kind={danger ? 'danger' : 'main'}
        label={confirmLabel}
        busy={confirm.isPending}
        onPress={() => confirm.mutate()}
      />
      <Button kind="quiet" label={cancelLabel} onPress={() => close()} />
    </SheetBody>
  );
}
