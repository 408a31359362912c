export const ROUTES = {
  Welcome: 'Welcome',
  Permissions: 'Permissions',
  SignInNumber: 'SignInNumber',
  SignInCode: 'SignInCode',
  Tabs: 'Tabs',
  Home: 'Home',
  Dialer: 'Dialer',
  Tags: 'Tags',
  Plan: 'Plan',
  RecordingDetail: 'RecordingDetail',
  RecordingGroup: 'RecordingGroup',
  Call: 'Call',
  ForwardingSetup: 'ForwardingSetup',
  Settings: 'Settings',
};

export const TAB_NAMES = [ROUTES.Home, ROUTES.Dialer, ROUTES.Tags, ROUTES.Plan];
