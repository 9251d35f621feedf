// Unistyles and i18next must be configured before any component module is evaluated.
import './styles/unistyles';
import './i18n/i18n';

import { useFonts } from 'expo-font';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLockGate } from './features/app-lock/app-lock-gate';
import { AppearanceEffects } from './features/appearance/appearance-effects';
import { BackupCleanup } from './features/backup/backup-cleanup';
import { ErrorScreen } from './features/error-recovery/error-screen';
import { RootNavigator } from './navigation/root-navigator';
import { type Services, ServicesContext } from './services/services';
import { StoresProvider } from './store/stores';
import { FONT_ASSETS } from './styles/fonts';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  // The outer boundary catches a database that cannot be opened. The inner one catches a screen's
  // error, and resets without losing the drafts that the stores hold in memory.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <StoresProvider>
                <BackupCleanup />
                <AppLockGate>
                  <ErrorBoundary FallbackComponent={ErrorScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </AppLockGate>
                {/* Last, so that the views above subscribe to the theme before it is first set. */}
                <AppearanceEffects />
              </StoresProvider>
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
