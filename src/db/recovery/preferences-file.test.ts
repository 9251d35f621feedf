import { ELEMENT_TYPES } from '@/models/guide';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { failMethod } from '../../../test/fixtures';
import { createStorageServices, formatTestId } from '../../../test/services/storage-services';
import { copyStoreContent, renameKey, replaceStoreContent } from '../../../test/storage-state';
import { openDatabase } from '../database';

const TIMESTAMP = '2026-06-01T08:00:00.000Z';
const LOCKED_SETTINGS = { ...DEFAULT_SETTINGS, isAppLockEnabled: true };
const FEELING = {
  id: formatTestId(1),
  label: 'Wistful',
  builtIn: false,
  elements: [ELEMENT_TYPES[0]],
  isRemoved: false,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};
const PROMPT = {
  id: formatTestId(2),
  builtIn: true,
  enabled: false,
  saved: false,
  updatedAt: TIMESTAMP,
};
const KEYS = ['settings', `feeling/${FEELING.id}`, `prompt/${PROMPT.id}`];

let services;
let earlierContent;

beforeEach(() => {
  services = createStorageServices();
  const { settings, feelings, prompts } = openDatabase(services);
  settings.writeSettings(DEFAULT_SETTINGS);
  earlierContent = copyStoreContent(services);
  settings.writeSettings(LOCKED_SETTINGS);
  feelings.writeRecords([FEELING]);
  prompts.writeRecords([PROMPT]);
});

function damageEachKey(damageKey) {
  for (const key of KEYS) damageKey(key);
}

describe.each([
  ['an emptied store', () => services.keyValueStore.eraseAll()],
  ['a rollback', () => replaceStoreContent(services, earlierContent)],
  ['dropped records', () => damageEachKey(services.keyValueStore.delete)],
  ['invalid records', () => damageEachKey((key) => services.keyValueStore.set(key, '{'))],
  ['corrupt keys', () => damageEachKey((key) => renameKey(services, key, `${key}x`))],
])('after %s', (_name, damageStore) => {
  beforeEach(() => {
    damageStore();
  });

  it('keeps the app lock on', () => {
    expect(openDatabase(services).settings.readSettings().isAppLockEnabled).toBe(true);
  });

  it('keeps custom feelings', () => {
    expect(openDatabase(services).feelings.readAll()).toEqual([FEELING]);
  });

  it('keeps prompt changes', () => {
    expect(openDatabase(services).prompts.readAll()).toEqual([PROMPT]);
  });
});

it('keeps the app lock on when the settings are invalid and the file is outdated', () => {
  failMethod(services.fileStore, 'writeFile');
  openDatabase(services).settings.writeSettings({ ...LOCKED_SETTINGS, theme: 'dark' });
  services.keyValueStore.set('settings', '{');

  expect(openDatabase(services).settings.readSettings().isAppLockEnabled).toBe(true);
});
