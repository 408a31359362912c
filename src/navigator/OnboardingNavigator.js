import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SignInProvider} from '../context/SignInContext';
import {ONBOARDING_ROUTES} from './config/routes';
import {screensOf} from './screensOf';

const Stack = createNativeStackNavigator();

export function OnboardingNavigator() {
  return (
    <SignInProvider>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screensOf(Stack, ONBOARDING_ROUTES)}
      </Stack.Navigator>
    </SignInProvider>
  );
}
