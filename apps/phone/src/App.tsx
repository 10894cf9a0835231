import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { z } from 'zod';
import { ConfirmHost } from './components/confirm';
import { ErrorBoundary } from './components/ErrorBoundary';
import { LocaleProvider } from './components/LocaleProvider';
import { TapShield } from './components/TapShield';
import { SessionGate } from './navigation/SessionGate';
import { startCrashReports } from './services/device/crashReports.service';
import { createStore } from './store';
import { ThemeProvider } from './theme/ThemeProvider';

// zod would compile its checks at run time, which the preview's content policy forbids.
z.config({ jitless: true });

// The app runs the same without them.
startCrashReports().catch(() => undefined);

export function App() {
  const [store] = useState(createStore);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Provider store={store}>
          <ThemeProvider>
            <LocaleProvider>
              <ErrorBoundary>
                <SessionGate />
              </ErrorBoundary>
              <ConfirmHost />
            </LocaleProvider>
          </ThemeProvider>
        </Provider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
