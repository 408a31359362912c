import {claimLine} from '../../../../api/line';
import {useAccountChange} from '../../../../hooks/useAccountChange';
import {Button, EmptyState, InlineError} from '../../../common';
import {RecorderOffButton} from '../../recorder/RecorderOffButton';

export function ReleasedLine() {
  const claim = useAccountChange(async () => ({
    recorderLine: await claimLine(),
  }));
  return (
    <>
      <EmptyState
        icon="phone-off-outline"
        title="Your recorder line was released"
        message="It went a long time without a plan. Your recordings are still here. If your calls are still forwarded, callers cannot reach you until you turn that off or set up a line again."
      />
      <InlineError center message={claim.error?.message} />
      <Button
        label="Get a recorder line"
        busy={claim.isPending}
        onPress={() => claim.mutate()}
      />
      <RecorderOffButton />
    </>
  );
}
