import { useEffect, useState } from 'react';
import { useAppStatus } from '@/hooks/use-app-status';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { Settings } from '@/models/settings';
import type { PermissionStatus } from '@/services/permission';
import { useServices } from '@/services/services';
import { useSetting } from '@/store/stores';

export function useReminderSetting() {
  const { reminderScheduler } = useServices();
  const updateSettings = useUpdateSettings();
  const reminder = useSetting('reminder');
  const isAppActive = useAppStatus() === 'active';
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isAppActive) reminderScheduler.getPermission().then(setPermission);
  }, [isAppActive, reminderScheduler]);

  function updateReminder(changes: Partial<Settings['reminder']>): void {
    updateSettings({ reminder: { ...reminder, ...changes } });
  }

  async function enableReminder(): Promise<void> {
    const status = await reminderScheduler.requestPermission();
    setPermission(status);
    setHasRequestedPermission(true);
    if (status === 'granted') updateReminder({ isEnabled: true });
  }

  const isPermissionNeeded = reminder.isEnabled || hasRequestedPermission;
  const isPermissionMissing = isPermissionNeeded && permission !== null && permission !== 'granted';
  return { reminder, isPermissionMissing, updateReminder, enableReminder };
}
