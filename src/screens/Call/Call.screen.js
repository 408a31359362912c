import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText, Page} from '../../components/common';
import {
  AnswerButtons,
  HangUpButtons,
} from '../../components/feature/call/CallButtons';
import {CallControls} from '../../components/feature/call/CallControls';
import {CallerPortrait} from '../../components/feature/call/CallerPortrait';
import {CallGone} from '../../components/feature/call/CallGone';
import {CallHeader} from '../../components/feature/call/CallHeader';
import {CallStatus} from '../../components/feature/call/CallStatus';
import {ToneKeypad} from '../../components/feature/call/ToneKeypad';
import {useAddressBook} from '../../hooks/useAddressBook';
import {selectCall} from '../../stores/slices/call';
import {styles} from './Call.style';

function IncomingCall({call, name}) {
  return (
    <Page header={<CallHeader call={call} />} footer={<AnswerButtons />}>
      <CallerPortrait name={name} />
      <CallStatus call={call} name={name} />
      <View style={styles.wideGap} />
      <AppText center variant="small">
        Saidso records this call when you answer.
      </AppText>
    </Page>
  );
}

function ActiveCall({call, name}) {
  const [keypadOpen, setKeypadOpen] = useState(false);
  const hideKeypad = keypadOpen ? () => setKeypadOpen(false) : undefined;
  return (
    <Page
      header={<CallHeader call={call} />}
      footer={<HangUpButtons onHideKeypad={hideKeypad} />}
      contentStyle={styles.tight}>
      {keypadOpen ? (
        <View style={styles.gap} />
      ) : (
        <CallerPortrait name={name} />
      )}
      <CallStatus call={call} name={name} />
      <View style={styles.gap} />
      {keypadOpen ? (
        <ToneKeypad />
      ) : (
        <CallControls call={call} onKeypad={() => setKeypadOpen(true)} />
      )}
      <View style={styles.gap} />
    </Page>
  );
}

export function CallScreen() {
  const call = useSelector(selectCall);
  const name = useAddressBook().nameFor(call?.remoteE164);
  // A call that ends here stays drawn while the screen slides away.
  const [endedEarlier] = useState(call?.phase === 'ended' ? call : null);

  if (!call || call === endedEarlier) {
    return <CallGone />;
  }
  const Shown = call.phase === 'incoming' ? IncomingCall : ActiveCall;
  return <Shown key={call.id} call={call} name={name} />;
}
