import { act, screen } from '@testing-library/react-native';
import { advanceTime, enterText, openTab, pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function enableReminders() {
  await renderApp(services);
  await openTab('Settings');
  await pressControl('Reminders, Off');
  await pressControl('Remind me', 'switch');
}

it('schedules a daily reminder with neutral text', async () => {
  await enableReminders();

  expect(services.reminderScheduler.getScheduledReminder()).toEqual({
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    hour: 20,
    minute: 0,
    title: 'Onionskin',
    body: 'A sheet of paper, if you feel like it.',
    channelName: 'Reminders',
  });
});

it('reschedules at the picked time', async () => {
  await enableReminders();
  await pressControl(/^Time/);

  act(() => services.TimePicker.mock.lastCall[0].onChange({ hour: 7, minute: 45 }));

  expect(services.reminderScheduler.getScheduledReminder()).toMatchObject({ hour: 7, minute: 45 });
});

it('reschedules without a deselected weekday', async () => {
  await enableReminders();

  await pressControl('Saturday', 'checkbox');

  expect(services.reminderScheduler.getScheduledReminder().weekdays).toEqual([0, 1, 2, 3, 4, 5]);
});

it('cancels the reminders when they are turned off', async () => {
  await enableReminders();

  await pressControl('Remind me', 'switch');

  expect(services.reminderScheduler.getScheduledReminder()).toBeNull();
});

it('explains a denied permission', async () => {
  services.reminderScheduler.setPermission('blocked');

  await enableReminders();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are turned off/);
});

it('turns the switch off when scheduling fails', async () => {
  services.reminderScheduler.scheduleReminders.mockRejectedValue(new Error('no alarm service'));

  await enableReminders();

  expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
});

it('opens Check-in when a reminder launches the app', async () => {
  services.reminderScheduler.tapReminder();

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'How are you, right now?' })).toBeVisible();
});

it('opens Check-in when a reminder is tapped over another screen', async () => {
  await enableReminders();

  act(() => services.reminderScheduler.tapReminder());
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'How are you, right now?' })).toBeVisible();
});

it('keeps the text in an open sheet when a reminder is tapped', async () => {
  await renderApp(services);
  await openTab('Prompts');
  await pressControl('Add a prompt');
  enterText('Prompt', 'Half a thought');

  act(() => services.reminderScheduler.tapReminder());
  await advanceTime();

  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Half a thought');
});
