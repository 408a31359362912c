import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {queryKeys} from '../../../api/queryKeys';
import {noSessionFound, sessionStarted} from '.';

const ENTRY = {service: 'saidso.session'};

export const forgetToken = () => resetGenericPassword(ENTRY);

/** Takes the answer of `POST /auth/verify`. */
export const startSession =
  ({token, ...account}) =>
  async (dispatch, getState, {queryClient, wipeQueries}) => {
    const userId = account.user.id;
    // The code is spent, so a keystore that fails costs only the next launch's sign-in.
    await Promise.allSettled([
      wipeQueries(),
      setGenericPassword(userId, token, {
        ...ENTRY,
        // A call can arrive while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    ]);
    queryClient.setQueryData(queryKeys.account, account);
    dispatch(sessionStarted({token, userId, justSignedIn: true}));
  };

export const restoreSession =
  () =>
  async (dispatch, getState, {wipeQueries}) => {
    // Android can lose the key, for instance when the lock screen is changed.
    const saved = await getGenericPassword(ENTRY).catch(() => false);
    // iOS keeps the keychain after the app is removed, but not the owner.
    if (saved && saved.username === getState().owner) {
      dispatch(sessionStarted({token: saved.password, userId: saved.username}));
    } else {
      await Promise.allSettled([wipeQueries()]);
      dispatch(noSessionFound());
    }
  };
