import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Button } from './component/controls/Button';
import { DoubleTapOverlay } from './component/controls/DoubleTapOverlay';
import { WindowKeyRowHost } from './component/keyboard/KeyRowHost';
import { ThemedStatusBar } from './component/layout/ThemedStatusBar';
import { SheetQueueProvider } from './component/overlays/SheetQueue';
import { ToastProvider } from './component/overlays/ToastProvider';
import { ThemeProvider } from './component/theme/ThemeProvider';
import { LaunchFactSheet } from './screens/launchFact/LaunchFactSheet';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { useLinkSubscription } from './screens/openLink/incomingLinks';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { DependenciesContext, useDependencies } from './screens/shared/DependenciesContext';
import { StorageNoticeSheet } from './screens/storage/StorageNoticeSheet';
import { useStorageLifecycle } from './screens/storage/useStorageLifecycle';
import { WriteFailureToast } from './screens/storage/WriteFailureToast';
import type { AppStore } from './store/createAppStore';
import { useAppSelector } from './store/hooks';
import { selectIsHydrated } from './store/persistence/storageStatusSlice';
import { selectThemePreference } from './store/records/settingsSlice';
import type { AppDependencies } from './types/dependencies';

function AppContent({ isColdStart }: { isColdStart: boolean }): ReactElement {
  const { setSystemTheme } = useDependencies();
  const themePreference = useAppSelector(selectThemePreference);
  useEffect(() => {
    setSystemTheme(themePreference);
  }, [setSystemTheme, themePreference]);

  // Sheets that open together are presented in this order.
  return (
    <SheetQueueProvider>
      <WindowKeyRowHost>
        <RootNavigator />
      </WindowKeyRowHost>
      <StorageNoticeSheet />
      {isColdStart && <LaunchFactSheet />}
    </SheetQueueProvider>
  );
}

function ThemedApp({ isFirstMount }: { isFirstMount: boolean }): ReactElement {
  const { hideLaunchScreen } = useDependencies();
  const themePreference = useAppSelector(selectThemePreference);
  const [isColdStart, setIsColdStart] = useState(isFirstMount);
  useEffect(() => {
    hideLaunchScreen();
  }, [hideLaunchScreen]);

  function restartContent(remountChildren: () => void): void {
    setIsColdStart(false);
    remountChildren();
  }

  return (
    <ThemeProvider preference={themePreference}>
      <ToastProvider>
        <ErrorBoundary
          renderFallback={remountChildren => (
            <RecoveryScreen message="Your work and everything that you saved are safe.">
              <Button label="Start again" onPress={() => restartContent(remountChildren)} />
            </RecoveryScreen>
          )}
        >
          <AppContent isColdStart={isColdStart} />
        </ErrorBoundary>
        <WriteFailureToast />
      </ToastProvider>
      <ThemedStatusBar />
      <DoubleTapOverlay />
    </ThemeProvider>
  );
}

/** The launch screen covers the app until the stored data has loaded or has failed to load. */
function HydratedApp(): ReactElement | null {
  const isHydrated = useAppSelector(selectIsHydrated);
  const [isFirstMount] = useState(!isHydrated);
  // Above `SafeAreaProvider`, so that storage is read while that waits for its insets.
  useStorageLifecycle();
  useLinkSubscription();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Preloading can show the iOS keyboard over the launch screen. */}
        <KeyboardProvider preload={false}>
          {isHydrated && <ThemedApp isFirstMount={isFirstMount} />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  dependencies: AppDependencies;
  /** One for each JavaScript runtime: Android mounts the app again in a recreated activity. */
  store: AppStore;
}

export function App({ dependencies, store }: AppProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <HydratedApp />
      </StoreProvider>
    </DependenciesContext>
  );
}
