import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useServices } from '@/services/services';
import { useOverlayStore, useSetting, useStores } from '@/store/stores';

/**
 * Keeps the scheduled notifications equal to the reminder setting, in the current language, and
 * opens Check-in when one is tapped. Mount it once navigation is ready.
 */
export function ReminderEffects() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminderScheduler } = useServices();
  const { overlayStore } = useStores();
  const updateSettings = useUpdateSettings();
  const showToast = useOverlayStore((state) => state.showToast);
  const reminder = useSetting('reminder');

  useEffect(() => {
    const { isEnabled, ...schedule } = reminder;
    if (!isEnabled) {
      reminderScheduler.cancelReminders();
      return;
    }
    const content = {
      title: t('common.appName'),
      body: t('reminders.notification'),
      channelName: t('reminders.title'),
    };
    reminderScheduler.scheduleReminders({ ...schedule, ...content }).catch(() => {
      updateSettings({ reminder: { ...schedule, isEnabled: false } });
      showToast(t('reminders.scheduleFailed'));
    });
  }, [reminder, reminderScheduler, showToast, t, updateSettings]);

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps(() => {
        // Navigating would unmount an open sheet, and with it any text typed there.
        if (overlayStore.getState().openSheetCount > 0) return;
        navigation.navigate('Tabs', { screen: 'New' }, { pop: true });
      }),
    [navigation, overlayStore, reminderScheduler],
  );

  return null;
}
