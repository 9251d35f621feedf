import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Typography } from '@/components/typography';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { AuthenticationResult } from '@/services/device-authentication';
import { useServices } from '@/services/services';
import { useOverlayStore, useSetting } from '@/store/stores';

/** Turning the lock on or off requires the same authentication as opening it. */
export function AppLockRow() {
  const { t } = useTranslation();
  const { deviceAuthentication } = useServices();
  const updateSettings = useUpdateSettings();
  const showToast = useOverlayStore((state) => state.showToast);
  const isAppLockEnabled = useSetting('isAppLockEnabled');
  const [isAuthenticating, setIsAuthenticating] = useState(false);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  async function authenticateOwner(): Promise<AuthenticationResult> {
    if (!(await deviceAuthentication.hasPasscode())) return 'noPasscode';
    return deviceAuthentication.authenticateUser(t('appLock.confirmPrompt'));
  }

  async function changeLock(shouldEnable: boolean): Promise<void> {
    setIsAuthenticating(true);
    const result = await authenticateOwner().catch(() => 'failed');
    setIsAuthenticating(false);

    if (result === 'cancelled') return;
    if (result === 'failed') showToast(t('appLock.failed'));
    else if (result === 'noPasscode' && shouldEnable) setIsExplanationOpen(true);
    else updateSettings({ isAppLockEnabled: shouldEnable });
  }

  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        label={t('appLock.setting')}
        description={t('appLock.settingDescription')}
        isOn={isAppLockEnabled}
        isDisabled={isAuthenticating}
        onChange={changeLock}
      />
      <Sheet
        isOpen={isExplanationOpen}
        title={t('appLock.noPasscode.title')}
        onClose={() => setIsExplanationOpen(false)}
      >
        <Typography color="textSecondary">{t('appLock.noPasscode.message')}</Typography>
      </Sheet>
    </>
  );
}
