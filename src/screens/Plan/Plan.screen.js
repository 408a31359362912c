import {
  ErrorState,
  LoadingState,
  OfflineBanner,
  Page,
} from '../../components/common';
import {TabHeader} from '../../components/common/TabHeader';
import {BalanceCard} from '../../components/feature/billing/BalanceCard';
import {BalanceWarning} from '../../components/feature/billing/BalanceWarning';
import {OfferList} from '../../components/feature/billing/OfferList';
import {RestoreButton} from '../../components/feature/billing/RestoreButton';
import {UsageList} from '../../components/feature/billing/UsageList';
import {useAccount} from '../../hooks/useAccount';
import {useFreshPlanOnFocus} from '../../hooks/usePlan';
import {kindsOnOffer} from '../../utils/offers';

export function PlanScreen() {
  const {data: account, error, isPaused, refetch} = useAccount();
  useFreshPlanOnFocus();

  if (!account) {
    return (
      <Page tabIndex={0} header={<TabHeader />}>
        {error || isPaused ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState label="Loading your plan…" />
        )}
      </Page>
    );
  }
  return (
    <Page header={<TabHeader />}>
      <OfflineBanner detail="This is your last known balance." />
      <BalanceCard plan={account.plan} />
      <BalanceWarning />
      <OfferList folded kinds={kindsOnOffer(account.plan)} />
      <RestoreButton />
      <UsageList />
    </Page>
  );
}
