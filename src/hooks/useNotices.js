import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {dismissNotices, noticesQuery} from '../api/notices';
import {useToast} from './useToast';

const {queryKey} = noticesQuery;
const without = (notices, ids) => notices?.filter(({id}) => !ids.includes(id));

export function useNotices() {
  const queryClient = useQueryClient();
  const {showError} = useToast();
  const {data} = useQuery(noticesQuery);
  const dismissal = useMutation({
    mutationKey: queryKey,
    mutationFn: dismissNotices,
    // Offline, the notice goes at once and the server hears of it later.
    networkMode: 'online',
    onSuccess(_, ids) {
      queryClient.setQueryData(queryKey, notices => without(notices, ids));
      queryClient.invalidateQueries({queryKey});
    },
    onError: showError,
  });
  const leaving = useMutationState({
    filters: {mutationKey: queryKey, status: 'pending'},
    select: ({state}) => state.variables,
  });

  return {
    notices: without(data, leaving.flat()) ?? [],
    dismiss: notices => dismissal.mutate(notices.map(({id}) => id)),
  };
}
