import { screen } from '@testing-library/react-native';
import { failMethod, listRecordKeys, storeLayerFixture } from '../../../../test/fixtures';
import { openTab, pressControl, renderApp } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/services/test-services';

let services;

beforeEach(async () => {
  services = createTestServices();
  storeLayerFixture(services);
  await renderApp(services);
  await openTab('Settings');
  await pressControl('Delete all data');
});

it('deletes nothing when the user cancels', async () => {
  await pressControl('Cancel');

  expect(listRecordKeys(services)).toHaveLength(5);
});

it('shows the empty Journal of a new installation', async () => {
  await pressControl('Delete everything');

  expect(screen.getByRole('heading', { name: 'No pages yet' })).toBeOnTheScreen();
});

it('cancels reminders before it deletes any record', async () => {
  const recordCounts = [];
  services.reminderScheduler.cancelReminders.mockImplementationOnce(async () => {
    recordCounts.push(listRecordKeys(services).length);
  });

  await pressControl('Delete everything');

  expect(recordCounts).toEqual([5]);
});

it('deletes the data, and says so, when reminders cannot be cancelled', async () => {
  services.reminderScheduler.cancelReminders.mockRejectedValueOnce(new Error('unavailable'));

  await pressControl('Delete everything');

  expect(listRecordKeys(services)).toEqual([]);
  expect(screen.getByText(/reminders may still arrive/)).toBeOnTheScreen();
});

it('finishes a failed deletion from the error screen', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const eraseSpy = failMethod(services.keyValueStore, 'eraseAll');
  await pressControl('Delete everything');
  eraseSpy.mockRestore();
  errorSpy.mockRestore();

  await pressControl('Back to the journal');

  expect(services.keyValueStore.listKeys()).toEqual(['formatVersion']);
});
