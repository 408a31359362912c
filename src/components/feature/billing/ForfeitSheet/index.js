import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {describeAmount} from '#contract';
import {confirmForfeit, reloadPlan} from '../../../../api/billing';
import {usePlan} from '../../../../hooks/usePlan';
import {offerOf} from '../../../../utils/offers';
import {AppText, Card} from '../../../common';
import {ConfirmSheet} from '../../../common/ConfirmSheet';

/** Records the user's agreement to lose `forfeit`. `isPaid` means that no store step follows. */
export function ForfeitSheet({
  title,
  productId,
  forfeit: quoted,
  isPaid,
  close,
}) {
  const queryClient = useQueryClient();
  // The words stay as they were while the sheet slides away over a changed plan.
  const [plan] = useState(usePlan());
  const [forfeit, setForfeit] = useState(quoted);

  async function agree() {
    try {
      await confirmForfeit({productId, forfeit});
    } catch (error) {
      setForfeit(error.details?.forfeit ?? forfeit);
      throw error;
    }
    if (isPaid) {
      await reloadPlan(queryClient);
    }
  }

  const notes = [
    !isPaid && 'Nothing is lost if you cancel the purchase.',
    plan?.kind === 'subscription' &&
      plan.packMinutes > 0 &&
      'Your pack minutes are kept until you subscribe again.',
    plan?.kind === 'subscription' &&
      'Only the store can stop your subscription’s billing, so cancel it there too.',
  ].filter(Boolean);

  return (
    <ConfirmSheet
      danger
      title={title}
      message={`“${offerOf(productId).title}” replaces your current plan and what is left of it.`}
      confirmLabel="Forfeit and switch"
      cancelLabel="Keep my plan"
      onConfirm={agree}
      close={close}>
      <Card warm accessible>
        <AppText center variant="small">
          You forfeit
        </AppText>
        <AppText center variant="title" tone="highlight">
          {describeAmount(forfeit)}
        </AppText>
      </Card>
      {notes.length > 0 && (
        <AppText variant="small" tone="muted">
          {notes.join(' ')}
        </AppText>
      )}
    </ConfirmSheet>
  );
}
