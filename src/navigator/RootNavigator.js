import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {colors} from '../constants/theme';
import {SheetProvider} from '../context/SheetProvider';
import {selectSession} from '../stores/slices/session';
import {ONBOARDING_LINKS, SIGNED_IN_LINKS} from './config/links';
import {ROUTES} from './config/routeNames';
import {navigationRef} from './navigationRef';
import {OnboardingNavigator} from './OnboardingNavigator';
import {SignedInNavigator} from './SignedInNavigator';

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    primary: colors.accent,
  },
};
const DOCUMENT_TITLE = {
  formatter: options =>
    options?.title ? `${options.title} · Saidso` : 'Saidso',
};
const AFTER_SIGN_IN = {
  routes: [{name: ROUTES.Tabs}, {name: ROUTES.ForwardingSetup}],
};

export function RootNavigator() {
  const {restored, userId, justSignedIn} = useSelector(selectSession);
  if (!restored) {
    return null;
  }
  // The key leaves no screen or sheet of one session open in the next.
  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      linking={userId ? SIGNED_IN_LINKS : ONBOARDING_LINKS}
      initialState={justSignedIn ? AFTER_SIGN_IN : undefined}>
      <SheetProvider>
        {userId ? <SignedInNavigator /> : <OnboardingNavigator />}
      </SheetProvider>
    </NavigationContainer>
  );
}
