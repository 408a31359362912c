import {useState} from 'react';
import {Platform, View} from 'react-native';
import {PERMISSION_WORDS} from '../../../../constants/permissions';
import {usePermission} from '../../../../hooks/usePermission';
import {Button, Icon, Row} from '../../../common';
import {styles} from './style';

function refusal({without, withoutInBrowser = without}, status) {
  if (Platform.OS !== 'web') {
    return without;
  }
  const remedy = {
    blocked: ' Allow it in this site’s settings, beside the address bar.',
    unavailable: ' It is not available in this browser.',
  };
  return withoutInBrowser + (remedy[status] ?? '');
}

export function PermissionRow({name}) {
  const {status, ask} = usePermission(name);
  const [answered, setAnswered] = useState(false);
  const words = PERMISSION_WORDS[name];
  const granted = status === 'granted';
  const refused = status && !granted && (answered || status !== 'denied');
  const inSettings = status === 'blocked' && Platform.OS !== 'web';

  return (
    <Row
      icon={words.icon}
      title={words.title}
      detail={refused ? refusal(words, status) : words.why}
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
            onPress={() => ask().then(() => setAnswered(true))}
          />
        )
      }
    />
  );
}
