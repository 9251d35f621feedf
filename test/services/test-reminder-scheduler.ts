import { createSimulatedPermission } from '../../dev/camera/simulated-permission';

export function createTestReminderScheduler(permissionOptions = {}) {
  const listeners = new Set();
  let scheduledReminder = null;
  let hasUnreportedTap = false;

  function reportTap() {
    hasUnreportedTap = listeners.size === 0;
    for (const listener of [...listeners]) listener();
  }

  return {
    ...createSimulatedPermission(permissionOptions),
    scheduleReminders: jest.fn(async (reminder) => {
      scheduledReminder = reminder;
    }),
    cancelReminders: jest.fn(async () => {
      scheduledReminder = null;
    }),
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (hasUnreportedTap) reportTap();
      return () => listeners.delete(listener);
    },
    getScheduledReminder: () => scheduledReminder,
    /** Before the app is rendered, this is the tap that launches it. */
    tapReminder: reportTap,
  };
}
