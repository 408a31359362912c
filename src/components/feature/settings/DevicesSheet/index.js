import {useMutation, useQuery} from '@tanstack/react-query';
import {devicesQuery, signOutOthers} from '../../../../api/account';
import {formatDayAndClock} from '../../../../utils/archive/dates';
import {
  Button,
  ErrorState,
  InlineError,
  LoadingState,
  Row,
  Section,
  SheetBody,
} from '../../../common';

export function DevicesSheet({title}) {
  const {data: devices, error, isLoading, refetch} = useQuery(devicesQuery);
  const removal = useMutation({
    mutationFn: signOutOthers,
    onSuccess: () => refetch(),
  });

  return (
    <SheetBody
      title={title}
      message="Each of these can answer your calls and play your recordings.">
      {isLoading && <LoadingState />}
      {!devices && !isLoading && <ErrorState error={error} onRetry={refetch} />}
      {devices && (
        <Section>
          {[...devices]
            .sort((a, b) => b.current - a.current)
            .map(({id, name, current, signedInAt, lastSeenAt}) => (
              <Row
                key={id}
                icon={current ? 'check-circle-outline' : 'devices'}
                title={name}
                detail={
                  current
                    ? 'This device'
                    : `Last used: ${formatDayAndClock(lastSeenAt)}\nSigned in: ${formatDayAndClock(signedInAt)}`
                }
              />
            ))}
        </Section>
      )}
      <InlineError message={removal.error?.message} />
      {devices?.length > 1 && (
        <Button
          kind="danger"
          label="Sign out the others"
          busy={removal.isPending}
          onPress={() => removal.mutate()}
        />
      )}
    </SheetBody>
  );
}
