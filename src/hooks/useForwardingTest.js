import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {FORWARDING_TEST_SEC} from '#contract';
import {readForwardingTest, startForwardingTest} from '../api/line';
import {queryKeys} from '../api/queryKeys';
import {useSecondsUntil} from './useSecondsUntil';

const POLL_MS = 2000;

export function useForwardingTest() {
  const queryClient = useQueryClient();
  const starting = useMutation({
    async mutationFn() {
      await startForwardingTest();
      return Date.now() + FORWARDING_TEST_SEC * 1000;
    },
  });
  const endsAt = starting.data;
  const secondsLeft = useSecondsUntil(endsAt);

  // The last answer comes after the end, in case the app was away or offline.
  const {data} = useQuery({
    queryKey: ['forwardingTest', endsAt],
    queryFn: readForwardingTest,
    enabled: ({state}) => !state.data?.detected && state.dataUpdatedAt < endsAt,
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  const detected = Boolean(data?.detected);

  useEffect(() => {
    if (detected) {
      queryClient.invalidateQueries({queryKey: queryKeys.account});
    }
  }, [detected, queryClient]);

  const running = secondsLeft > 0 ? 'waiting' : 'missed';
  return {
    status: detected ? 'detected' : endsAt ? running : 'idle',
    secondsLeft,
    busy: starting.isPending,
    error: starting.error,
    start: () => starting.mutate(),
    cancel: () => starting.reset(),
  };
}
