import {useEffect, useRef, useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {ROUTES} from '../navigator/config/routeNames';
import {navigationRef} from '../navigator/navigationRef';
import {whyEnded} from '../utils/callWords';
import {useGoTo} from './useGoTo';
import {useToast} from './useToast';

const onNavigation = listener => navigationRef.addListener('state', listener);
const isOnCallScreen = () =>
  navigationRef.isReady() &&
  navigationRef.getCurrentRoute()?.name === ROUTES.Call;

/** Opens the call screen as a call starts, and leaves it as the call ends. */
export function useCallNavigation(call) {
  const goTo = useGoTo();
  const {showToast} = useToast();
  const runningId = useRef(null);

  useEffect(() => {
    if (call && call.phase !== 'ended' && call.id !== runningId.current) {
      runningId.current = call.id;
      Keyboard.dismiss();
      goTo(ROUTES.Call, {callId: call.id});
    } else if (call?.phase === 'ended' && runningId.current) {
      runningId.current = null;
      if (whyEnded(call)) {
        showToast(whyEnded(call));
      }
      if (isOnCallScreen()) {
        // A call that never connected leaves no row to see at Home.
        call.connectedAt ? goTo(ROUTES.Home) : navigationRef.goBack();
      }
    }
  }, [call, goTo, showToast]);

  return {
    onCallScreen: useSyncExternalStore(onNavigation, isOnCallScreen),
    openCall: () => goTo(ROUTES.Call, {callId: call.id}),
  };
}
