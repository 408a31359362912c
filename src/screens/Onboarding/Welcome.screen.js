import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {RATES} from '#contract';
import {AppText, Avatar, Banner, Button, Page} from '../../components/common';
import {Wordmark} from '../../components/common/Wordmark';
import {TwoVoices} from '../../components/feature/onboarding/TwoVoices';
import {PERMISSION_NAMES} from '../../constants/permissions';
import {ROUTES} from '../../navigator/config/routeNames';
import {selectSession} from '../../stores/slices/session';
import {checkPermission} from '../../utils/permissions';
import {styles} from './Onboarding.style';

const PROMISES = [
  {
    icon: 'phone-in-talk-outline',
    title: 'Record calls in and out',
    detail: 'On your own number, when you choose.',
  },
  {
    icon: 'text-search',
    title: 'Find what was said',
    detail: 'Read, search and share every call.',
  },
  {
    icon: 'gift-outline',
    title: `Free for ${RATES.trialDays} days`,
    detail: `With ${RATES.trialMinutes} talk minutes, and no card.`,
  },
];

export function WelcomeScreen({navigation}) {
  const {expired} = useSelector(selectSession);

  async function start() {
    const checks = await Promise.allSettled(
      PERMISSION_NAMES.map(checkPermission),
    );
    const allGranted = checks.every(({value}) => value === 'granted');
    navigation.navigate(allGranted ? ROUTES.SignInNumber : ROUTES.Permissions);
  }

  return (
    <Page
      header={<Wordmark style={styles.wordmark} />}
      contentStyle={styles.welcome}
      footer={
        <>
          <Button label="Get started" onPress={start} />
          <AppText center variant="caption" tone="muted">
            Saidso does not carry emergency calls. 911, 112 and 988 go to your
            phone’s own dialer.
          </AppText>
        </>
      }>
      {expired ? (
        <Banner
          icon="logout"
          title="You were signed out."
          message="Sign in again. Until then, forwarded calls do not ring here."
        />
      ) : (
        <TwoVoices />
      )}
      <AppText heading variant="display">
        {'Your phone calls,\n'}
        <AppText tone="highlight">on the record.</AppText>
      </AppText>
      <View style={styles.promises}>
        {PROMISES.map(({icon, title, detail}) => (
          <View key={title} style={styles.promise}>
            <Avatar icon={icon} />
            <View style={styles.grow}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="small" tone="muted">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Page>
  );
}
