import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CallFrame} from '../components/feature/call/CallFrame';
import {ROUTES} from './config/routeNames';
import {STACK_ROUTES} from './config/routes';
import {screensOf} from './screensOf';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

export function SignedInNavigator() {
  return (
    <CallFrame>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.Tabs} component={TabNavigator} />
        {screensOf(Stack, STACK_ROUTES)}
      </Stack.Navigator>
    </CallFrame>
  );
}
