import { type PropsWithChildren, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { InputBlockedContext } from '@/components/input-blocked-context';
import { ServicesContext, useServices } from '@/services/services';
import { useSetting, useStores } from '@/store/stores';
import { createLockAwareServices } from './lock-aware-services';
import { LockScreen } from './lock-screen';
import { createLockStore } from './lock-store';

/**
 * Mounts `children` after the first unlock. When the app locks again they stay mounted, which
 * keeps unsaved text, and are hidden from sight, touch and screen readers.
 */
export function AppLockGate({ children }: PropsWithChildren) {
  const services = useServices();
  const { settingsStore } = useStores();
  const isLockEnabled = useSetting('isAppLockEnabled');
  const [lockStore] = useState(() =>
    createLockStore(services, {
      isLockEnabled: () => settingsStore.getState().settings.isAppLockEnabled,
      // iOS presents them inside the app, so 'background' there means that the user has left.
      areSystemScreensExternal: Platform.OS !== 'ios',
    }),
  );
  const [lockAwareServices] = useState(() => createLockAwareServices(services, lockStore));
  const { appStatus, isLocked, hasUnlocked, setAppStatus } = useStore(lockStore);
  const isCovered = isLocked || (isLockEnabled && appStatus !== 'active');

  useEffect(() => {
    setAppStatus(services.appState.getStatus());
    return services.appState.subscribe(setAppStatus);
  }, [services, setAppStatus]);

  useEffect(() => {
    services.screenProtection.setEnabled(isLockEnabled);
  }, [services, isLockEnabled]);

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.container, isCovered && styles.covered]}
      >
        {hasUnlocked && (
          <ServicesContext value={lockAwareServices}>
            <InputBlockedContext value={isLocked}>{children}</InputBlockedContext>
          </ServicesContext>
        )}
      </View>
      {isLocked && <LockScreen lockStore={lockStore} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, backgroundColor: theme.colors.background },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
