import {useQuery, useQueryClient} from '@tanstack/react-query';
import {Platform} from 'react-native';
import {openSettings} from 'react-native-permissions';
import {askPermission, checkPermission} from '../utils/permissions';

export const permissionKey = name => ['permission', name];

/** `status` is read again whenever the app comes forward. */
export function usePermission(name) {
  const queryClient = useQueryClient();
  const queryKey = permissionKey(name);
  const {data: status} = useQuery({
    queryKey,
    networkMode: 'always',
    async queryFn() {
      const found = await checkPermission(name);
      // Android admits to "blocked" only in answer to a request.
      const stillBlocked =
        Platform.OS === 'android' &&
        found === 'denied' &&
        queryClient.getQueryData(queryKey) === 'blocked';
      return stillBlocked ? 'blocked' : found;
    },
  });

  async function ask() {
    if (status === 'blocked' && Platform.OS !== 'web') {
      await openSettings();
      return status;
    }
    const answer = await askPermission(name);
    queryClient.setQueryData(queryKey, answer);
    if (name === 'contacts' && answer === 'granted') {
      queryClient.invalidateQueries({queryKey: ['contacts']});
    }
    return answer;
  }

  return {status, ask};
}
