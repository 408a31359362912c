import {Platform} from 'react-native';
import {serverUrl} from '../../api/client';
import {ROUTES} from './routeNames';
import {ONBOARDING_ROUTES, STACK_ROUTES, TAB_ROUTES} from './routes';

const pathsOf = routes =>
  Object.fromEntries(routes.map(({name, path}) => [name, path]));

/** `initialRouteName` lies beneath a linked screen, so Back always leads somewhere. */
const linksTo = (initialRouteName, screens) => ({
  prefixes: ['saidso://', `${serverUrl}/app`],
  config: {
    // A browser reads the whole path and takes no notice of prefixes.
    ...(Platform.OS === 'web' && {path: 'app'}),
    initialRouteName,
    screens,
  },
});

export const ONBOARDING_LINKS = linksTo(
  ROUTES.Welcome,
  pathsOf(ONBOARDING_ROUTES),
);

export const SIGNED_IN_LINKS = linksTo(ROUTES.Tabs, {
  [ROUTES.Tabs]: {screens: pathsOf(TAB_ROUTES)},
  ...pathsOf(STACK_ROUTES),
});
