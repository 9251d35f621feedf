import type { ReminderScheduler } from '@/services/reminder-scheduler';

/** Run `dispatchEvent(new Event('remindertap'))` in the console to simulate a tap. */
const TAP_EVENT_NAME = 'remindertap';

/** Delivers no notification. */
export function createBrowserReminderScheduler({
  isBlocked,
}: {
  isBlocked: boolean;
}): ReminderScheduler {
  const permission = isBlocked ? 'blocked' : 'granted';

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async scheduleReminders() {},
    async cancelReminders() {},
    subscribeToTaps(listener) {
      window.addEventListener(TAP_EVENT_NAME, listener);
      return () => window.removeEventListener(TAP_EVENT_NAME, listener);
    },
  };
}
