import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashRecovery } from './src/components/layout/CrashRecovery';
import { ToastHost } from './src/components/layout/ToastHost';
import { theme } from './src/config/theme';
import { createRuntime } from './src/createRuntime';
import { useConnectivityEvents } from './src/hooks/useConnectivityEvents';
import { RuntimeContext } from './src/hooks/useRuntime';
import { createI18n } from './src/locales/createI18n';
import { ScreenStack } from './src/navigation/ScreenStack';

const paperSettings = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
  ),
};

export default function App({ device, settings }) {
  const [runtime] = useState(() => createRuntime({ device, settings }));
  const [i18n] = useState(createI18n);
  useConnectivityEvents(runtime);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={theme} settings={paperSettings}>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary FallbackComponent={CrashRecovery}>
                <ScreenStack />
              </ErrorBoundary>
              <ToastHost />
            </PaperProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
