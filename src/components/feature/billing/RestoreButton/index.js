import {useMutation} from '@tanstack/react-query';
import {useOnline} from '../../../../hooks/useOnline';
import {useServices} from '../../../../hooks/useServices';
import {useToast} from '../../../../hooks/useToast';
import {Button} from '../../../common';

const NOT_RESTORED =
  'A purchase could not be restored. Try again, or sign in with the number that bought it.';

export function RestoreButton() {
  const {billingService} = useServices();
  const {showToast, showError} = useToast();
  const online = useOnline();
  const restore = useMutation({
    async mutationFn() {
      const statuses = (await billingService.restore()).map(
        ({status}) => status,
      );
      if (statuses.includes('error')) {
        throw new Error(NOT_RESTORED);
      }
      if (!statuses.includes('cancelled')) {
        showToast(
          statuses.length > 0
            ? 'Purchases restored'
            : 'There is nothing to restore',
        );
      }
    },
    onError: showError,
  });
  return (
    billingService && (
      <Button
        kind="link"
        label="Restore purchases"
        busy={restore.isPending}
        disabled={!online}
        onPress={() => restore.mutate()}
      />
    )
  );
}
