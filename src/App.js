import {QueryClientProvider} from '@tanstack/react-query';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastHost} from './components/common/ToastHost';
import {colors} from './constants/theme';
import {ServicesContext} from './context/ServicesContext';
import {RootNavigator} from './navigator/RootNavigator';
import {startRuntime} from './runtime';
import {CrashScreen} from './screens/Crash/Crash.screen';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.page},
});

/**
 * Starts the app with the services that its entry plugs in:
 * `{callService, createBillingService}`, the latter only where there is a store.
 */
export function createApp(plugged) {
  const {services, ...runtime} = startRuntime(plugged);

  function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Provider store={runtime.store}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <QueryClientProvider client={runtime.queryClient}>
                <ServicesContext value={services}>
                  <RootNavigator />
                </ServicesContext>
              </QueryClientProvider>
            </ErrorBoundary>
            <ToastHost />
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return {App, ...runtime};
}
