import {useDispatch, useSelector} from 'react-redux';
import {eraseAccount, revokeToken} from '../api/account';
import {sessionEnded} from '../stores/slices/session';
import {selectTagEdits} from '../stores/slices/tagEdits';
import {useAccount} from './useAccount';
import {useRecorder} from './useRecorder';
import {useSheet} from './useSheet';

const sentences = (...parts) => parts.filter(Boolean).join(' ');

export function useLeaving() {
  const subscribed = useAccount().data?.plan.kind === 'subscription';
  const unsynced = useSelector(selectTagEdits).length > 0;
  const dispatch = useDispatch();
  const openSheet = useSheet();
  const {turnOff} = useRecorder();
  const leave = () => dispatch(sessionEnded({expired: false}));

  // The sheet makes way, since iOS cannot show a contact's card above it.
  async function ask(question) {
    if ((await openSheet('leave', question)) === 'recorderOff') {
      await turnOff();
    }
  }

  return {
    signOut: () =>
      ask({
        title: 'Sign out?',
        message: sentences(
          'Your recordings stay in your account. Downloads are removed from this device.',
          unsynced && 'Tag edits that have not synced yet will be lost.',
        ),
        forwardingWarning:
          'While forwarding is on, your calls go to Saidso’s voicemail and this phone stays silent.',
        confirmLabel: 'Sign out',
        async onConfirm() {
          // Offline, the token is forgotten here and can be revoked from another device.
          await Promise.allSettled([revokeToken()]);
          leave();
        },
      }),

    deleteAccount: () =>
      ask({
        title: 'Delete your account?',
        message: sentences(
          'This removes all recordings, transcripts and tags, and any balance, for good.',
          'We keep only a keyed hash of your number, so that it gets no second trial.',
          subscribed &&
            'Cancel your subscription in the store: only the store can stop its billing.',
        ),
        forwardingWarning:
          'While forwarding is on, callers hear “unavailable” and cannot reach you.',
        confirmLabel: 'Delete account',
        async onConfirm() {
          await eraseAccount();
          leave();
        },
      }),
  };
}
