import {useMutation, useQueryClient} from '@tanstack/react-query';
import {queryKeys} from '../api/queryKeys';

/** A mutation whose answer is the account, or the part of it that changed. */
export function useAccountChange(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: changed =>
      queryClient.setQueryData(
        queryKeys.account,
        account => account && {...account, ...changed},
      ),
    ...options,
  });
}
