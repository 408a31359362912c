import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ROUTES, TAB_NAMES} from '../navigator/config/routeNames';

/** `goTo(name, params)` reaches any screen, tabs included, from anywhere. */
export function useGoTo() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) =>
      TAB_NAMES.includes(name)
        ? navigation.navigate(ROUTES.Tabs, {screen: name, params}, {pop: true})
        : navigation.navigate(name, params),
    [navigation],
  );
}
