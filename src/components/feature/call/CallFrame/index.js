import {useMemo} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useCallNavigation} from '../../../../hooks/useCallNavigation';
import {selectCall, selectOnCall} from '../../../../stores/slices/call';
import {CallBar} from '../CallBar';

/** Keeps a running call one tap away from every screen inside it. */
export function CallFrame({children}) {
  const call = useSelector(selectCall);
  const onCall = useSelector(selectOnCall);
  const {onCallScreen, openCall} = useCallNavigation(call);
  const barShown = onCall && !onCallScreen;

  // The bar takes over the room under the status bar.
  const insets = useSafeAreaInsets();
  const remaining = useMemo(
    () => (barShown ? {...insets, top: 0} : insets),
    [barShown, insets],
  );

  return (
    <>
      {barShown && <CallBar call={call} onPress={openCall} />}
      <SafeAreaInsetsContext value={remaining}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
