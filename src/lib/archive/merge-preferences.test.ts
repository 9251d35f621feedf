import { portableSettingsSchema } from '@/models/archive';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { mergeSettings, selectNewerRecords } from './merge-preferences';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-02T00:00:00.000Z';

function mergeFields(localFields, archivedFields, { isJournalEmpty = false } = {}) {
  const local = { ...DEFAULT_SETTINGS, updatedAt: EARLIER, ...localFields };
  const archived = { ...DEFAULT_SETTINGS, updatedAt: LATER, ...archivedFields };
  return mergeSettings(local, portableSettingsSchema.parse(archived), { isJournalEmpty });
}

function createReminder(isEnabled, hour) {
  return { ...DEFAULT_SETTINGS.reminder, isEnabled, hour };
}

it('selects the records that are new or newer', () => {
  const localRecords = [
    { id: 'newer', updatedAt: EARLIER },
    { id: 'older', updatedAt: LATER },
    { id: 'equal', updatedAt: LATER },
  ];
  const archivedRecords = [
    { id: 'new', updatedAt: EARLIER },
    { id: 'newer', updatedAt: LATER },
    { id: 'older', updatedAt: EARLIER },
    { id: 'equal', updatedAt: LATER },
  ];

  const ids = selectNewerRecords(localRecords, archivedRecords).map(({ id }) => id);

  expect(ids).toEqual(['new', 'newer']);
});

it('takes newer settings', () => {
  expect(mergeFields({ theme: 'dark' }, { theme: 'light' }).theme).toBe('light');
});

it('ignores older settings', () => {
  const settings = mergeFields({ updatedAt: LATER }, { theme: 'light', updatedAt: EARLIER });

  expect(settings.theme).toBe('system');
});

it("fills an empty journal's unchanged settings from older ones", () => {
  const localFields = { language: 'es', updatedAt: LATER };
  const archivedFields = { language: 'en', theme: 'light', updatedAt: EARLIER };

  const settings = mergeFields(localFields, archivedFields, { isJournalEmpty: true });

  expect(settings).toMatchObject({ language: 'es', theme: 'light' });
});

it.each([true, false])('leaves isAppLockEnabled %s', (isAppLockEnabled) => {
  const settings = mergeFields({ isAppLockEnabled }, { isAppLockEnabled: !isAppLockEnabled });

  expect(settings.isAppLockEnabled).toBe(isAppLockEnabled);
});

it('leaves an enabled reminder unchanged', () => {
  const { reminder } = mergeFields(
    { reminder: createReminder(true, 20) },
    { reminder: createReminder(false, 7) },
  );

  expect(reminder).toMatchObject({ isEnabled: true, hour: 20 });
});

it("takes a reminder's time without enabling it", () => {
  const { reminder } = mergeFields({}, { reminder: createReminder(true, 7) });

  expect(reminder).toMatchObject({ isEnabled: false, hour: 7 });
});
