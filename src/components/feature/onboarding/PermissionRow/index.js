import {useState} from 'react';
import {Platform, View} from 'react-native';
import {PERMISSION_WORDS} from '../../../../constants/permissions';
import {usePermission} from '../../../../hooks/usePermission';
import {AppText, Button, Icon, Row} from '../../../common';
import {styles} from './style';

function refusal({without, withoutInBrowser = without}, status) {
  if (Platform.OS !== 'web') {
    return without;
  }
  const remedy = {
    blocked: ' Change this in the site’s settings, beside the address bar.',
    unavailable: ' This browser does not offer it.',
  };
  return withoutInBrowser + (remedy[status] ?? '');
}

export function PermissionRow({name, onAnswer}) {
  const {status, ask} = usePermission(name);
  const [answered, setAnswered] = useState(false);
  const words = PERMISSION_WORDS[name];
  const granted = status === 'granted';
  const refused = status && !granted && (answered || status !== 'denied');
  const inSettings = status === 'blocked' && Platform.OS !== 'web';

  async function allow() {
    await ask();
    setAnswered(true);
    onAnswer?.(name);
  }

  return (
    <Row
      icon={words.icon}
      title={words.title}
      detail={
        <>
          {words.why}
          {refused && (
            <AppText tone="highlight">{`\n${refusal(words, status)}`}</AppText>
          )}
        </>
      }
      trailing={
        granted ? (
          <View
            accessible
            role="img"
            aria-label={`${words.title} allowed`}
            style={styles.granted}>
            <Icon name="check-circle" tone="accent" />
          </View>
        ) : (
          <Button
            kind="link"
            label={inSettings ? 'Settings' : 'Allow'}
            aria-label={`Allow ${name}${inSettings ? ' in Settings' : ''}`}
            onPress={allow}
          />
        )
      }
    />
  );
}
