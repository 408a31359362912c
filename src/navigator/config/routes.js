import {CallScreen} from '../../screens/Call/Call.screen';
import {DialerScreen} from '../../screens/Dialer/Dialer.screen';
import {ForwardingSetupScreen} from '../../screens/ForwardingSetup/ForwardingSetup.screen';
import {HomeScreen} from '../../screens/Home/Home.screen';
import {PermissionsScreen} from '../../screens/Onboarding/Permissions.screen';
import {SignInCodeScreen} from '../../screens/Onboarding/SignInCode.screen';
import {SignInNumberScreen} from '../../screens/Onboarding/SignInNumber.screen';
import {WelcomeScreen} from '../../screens/Onboarding/Welcome.screen';
import {PlanScreen} from '../../screens/Plan/Plan.screen';
import {RecordingDetailScreen} from '../../screens/RecordingDetail/RecordingDetail.screen';
import {RecordingGroupScreen} from '../../screens/RecordingGroup/RecordingGroup.screen';
import {SettingsScreen} from '../../screens/Settings/Settings.screen';
import {TagsScreen} from '../../screens/Tags/Tags.screen';
import {ROUTES} from './routeNames';

/** `path` is the deep link, after `saidso://` or `<server>/app/`. */
const route = (name, component, path, options) => ({
  name,
  component,
  path,
  options,
});

export const ONBOARDING_ROUTES = [
  route(ROUTES.Welcome, WelcomeScreen, 'welcome', {title: 'Welcome'}),
  route(ROUTES.Permissions, PermissionsScreen, 'permissions', {
    title: 'Permissions',
  }),
  route(ROUTES.SignInNumber, SignInNumberScreen, 'sign-in', {title: 'Sign in'}),
  route(ROUTES.SignInCode, SignInCodeScreen, 'sign-in/code', {
    title: 'Enter the code',
  }),
];

export const TAB_ROUTES = [
  route(ROUTES.Home, HomeScreen, '', {title: 'Home', icon: 'waveform'}),
  route(ROUTES.Dialer, DialerScreen, 'dialer', {
    title: 'Dialer',
    icon: 'dialpad',
  }),
  route(ROUTES.Tags, TagsScreen, 'tags', {title: 'Tags', icon: 'tag-outline'}),
  route(ROUTES.Plan, PlanScreen, 'plan', {
    title: 'Plan',
    icon: 'wallet-outline',
  }),
];

export const STACK_ROUTES = [
  route(
    ROUTES.RecordingDetail,
    RecordingDetailScreen,
    'recordings/:recordingId',
    {title: 'Recording'},
  ),
  route(ROUTES.RecordingGroup, RecordingGroupScreen, 'group', {
    title: 'Recordings',
  }),
  route(ROUTES.Call, CallScreen, 'call/:callId?', {
    title: 'Call',
    animation: 'slide_from_bottom',
  }),
  route(ROUTES.ForwardingSetup, ForwardingSetupScreen, 'forwarding', {
    title: 'Forwarding Setup',
  }),
  route(ROUTES.Settings, SettingsScreen, 'settings', {title: 'Settings'}),
];
