import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {Button, IconButton, Page, SearchField} from '../../components/common';
import {TabHeader} from '../../components/common/TabHeader';
import {Keypad} from '../../components/feature/call/Keypad';
import {ContactCard} from '../../components/feature/contacts/ContactCard';
import {ContactResults} from '../../components/feature/contacts/ContactResults';
import {NumberField} from '../../components/feature/dialer/NumberField';
import {sizes} from '../../constants/theme';
import {useShort} from '../../hooks/useShort';
import {useDialer} from '../../hooks/useDialer';
import {useHardwareKeys} from '../../hooks/useHardwareKeys';
import {styles} from './Dialer.style';

function callButtonFor({destination, keys, online}) {
  if (destination.verdict === 'emergency') {
    return {icon: 'phone-alert', label: `Call ${keys}`, busy: false};
  }
  return online
    ? {icon: 'phone', label: 'Call and record'}
    : {icon: 'cloud-off-outline', label: 'No connection', kind: 'quiet'};
}

function DialPad({dialer}) {
  const tall = !useShort();
  const {suggestion} = dialer;
  useHardwareKeys(dialer);
  return (
    <>
      {tall && (
        <View style={styles.suggestion}>
          {suggestion && (
            <ContactCard contact={suggestion} onChoose={dialer.paste} />
          )}
        </View>
      )}
      <NumberField dialer={dialer} name={tall ? undefined : suggestion?.name} />
      <Keypad takesPlus onKey={dialer.press} />
      <View style={styles.actions}>
        <Button
          busy={dialer.placing}
          {...callButtonFor(dialer)}
          disabled={!dialer.canCall}
          onPress={dialer.call}
          style={styles.call}
        />
        <IconButton
          kind="well"
          icon="backspace-outline"
          label="Delete last digit"
          accessibilityHint="Hold to clear the number"
          size={sizes.button}
          disabled={!dialer.keys}
          onPress={dialer.erase}
          onLongPress={() => dialer.paste('')}
        />
      </View>
    </>
  );
}

export function DialerScreen() {
  const dialer = useDialer();
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';

  function choose(e164) {
    Keyboard.dismiss();
    setQuery('');
    dialer.paste(e164);
  }

  return (
    <Page
      scroll={!searching}
      contentStyle={styles.pad}
      header={
        <>
          <TabHeader />
          <SearchField
            placeholder="Search contacts"
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        </>
      }>
      {searching ? (
        <ContactResults query={query} onChoose={choose} />
      ) : (
        <DialPad dialer={dialer} />
      )}
    </Page>
  );
}
