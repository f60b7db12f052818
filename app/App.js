import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { queryClient } from './src/api/queryClient';
import { CrashScreen } from './src/components/CrashScreen';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { launch } from './src/services/launch';
import { store } from './src/store/store';

preventAutoHideAsync();
const launched = launch();

export default function App() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    launched.finally(() => {
      setReady(true);
      hide();
    });
  }, []);
  if (!ready) return null;

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <CrashScreen>
            <SnackbarProvider>
              <RootNavigator />
            </SnackbarProvider>
          </CrashScreen>
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  );
}
