import {useOnline} from '../../../../hooks/useOnline';
import {ErrorState, LoadingState} from '../../../common';

/** What to show in place of a query's answer until it comes. */
export function Unanswered({query, label}) {
  if (!useOnline()) {
    return <ErrorState />;
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState label={label} />
  );
}
