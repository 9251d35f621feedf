import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PERMISSION_RESPONSES } from '../../test/services/expo-responses';
import { createDeviceReminderScheduler } from './reminder-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  async scheduleNotificationAsync(request) {
    if (request.trigger.weekday === mockState.failingWeekday) throw new Error('Failed to schedule');
    mockState.requests.push(request);
  },
  async cancelAllScheduledNotificationsAsync() {
    mockState.requests = [];
  },
  getLastNotificationResponse: () => mockState.lastResponse,
  clearLastNotificationResponse() {
    mockState.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    mockState.listeners.add(listener);
    return { remove: () => mockState.listeners.delete(listener) };
  },
}));

const REMINDER = {
  weekdays: [0],
  hour: 20,
  minute: 30,
  title: 'Onionskin',
  body: 'A moment to draw',
  channelName: 'Reminders',
};

let mockState;
let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  mockState = { requests: [], listeners: new Set(), lastResponse: null, failingWeekday: null };
  scheduler = createDeviceReminderScheduler();
});

function scheduleWeekdays(weekdays) {
  return scheduler.scheduleReminders({ ...REMINDER, weekdays });
}

function listTriggerWeekdays() {
  return mockState.requests.map(({ trigger }) => trigger.weekday);
}

function tapNotification() {
  mockState.lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  for (const listener of mockState.listeners) listener(mockState.lastResponse);
}

it('reports a permanent denial as blocked', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.blocked);

  expect(await scheduler.requestPermission()).toBe('blocked');
});

it('schedules Sunday as weekday 1', async () => {
  await scheduleWeekdays([0]);

  expect(mockState.requests).toEqual([
    {
      content: { title: 'Onionskin', body: 'A moment to draw' },
      trigger: { type: 'weekly', channelId: 'reminders', weekday: 1, hour: 20, minute: 30 },
    },
  ]);
});

it('creates a named channel on Android only', async () => {
  await scheduleWeekdays([0]);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [['reminders', { name: 'Reminders', importance: 5, showBadge: false }]],
    }),
  );
});

it('leaves only the later of two overlapping schedules', async () => {
  await Promise.all([scheduleWeekdays([0, 1, 2]), scheduleWeekdays([5, 6])]);

  expect(listTriggerWeekdays()).toEqual([6, 7]);
});

it('cancels a schedule that is still being written', async () => {
  await Promise.all([scheduleWeekdays([0, 1, 2]), scheduler.cancelReminders()]);

  expect(listTriggerWeekdays()).toEqual([]);
});

it('removes delivered reminders on cancellation', async () => {
  await scheduler.cancelReminders();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('leaves no reminder when one weekday fails', async () => {
  mockState.failingWeekday = 2;

  await expect(scheduleWeekdays([0, 1])).rejects.toThrow('Failed to schedule');
  expect(listTriggerWeekdays()).toEqual([]);
});

it('schedules again after a failure', async () => {
  mockState.failingWeekday = 2;

  await Promise.allSettled([scheduleWeekdays([1]), scheduleWeekdays([6])]);

  expect(listTriggerWeekdays()).toEqual([7]);
});

it('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  tapNotification();

  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports taps until the listener is removed', () => {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToTaps(listener);

  tapNotification();
  unsubscribe();
  tapNotification();

  expect(listener).toHaveBeenCalledTimes(1);
});
