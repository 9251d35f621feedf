import { createMMKV } from 'react-native-mmkv';
import { createDeviceKeyValueStore } from './device-key-value-store';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

let mmkv;
let store;

beforeEach(() => {
  const values = new Map([['page', 'text']]);
  mmkv = {
    getString: (key) => values.get(key),
    set: jest.fn((key, value) => values.set(key, value)),
    remove: jest.fn((key) => values.delete(key)),
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
    clearAll: jest.fn(() => values.clear()),
  };
  createMMKV.mockReset().mockReturnValue(mmkv);
  store = createDeviceKeyValueStore();
});

it('does not open MMKV before its first use', () => {
  expect(createMMKV).not.toHaveBeenCalled();
});

it('opens one unencrypted instance that recovers from corruption', () => {
  store.get('page');
  store.listKeys();

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'journal', recoveryStrategy: 'recover-on-error' }],
  ]);
});

it('returns a stored value', () => {
  store.set('layer', 'value');

  expect(store.get('layer')).toBe('value');
});

it('ignores the deletion of a missing key', () => {
  expect(() => store.delete('missing')).not.toThrow();
});

it('throws when a key cannot be removed', () => {
  mmkv.remove.mockReturnValue(false);

  expect(() => store.delete('page')).toThrow('MMKV failed to remove key "page"');
});

it('erases by clearing, writing 64 KB of filler and clearing again', () => {
  const calls = [];
  store.delete('page');
  mmkv.clearAll.mockImplementation(() => calls.push('clearAll'));
  mmkv.set.mockImplementation((_key, value) => calls.push(`set ${value.length}`));

  store.eraseAll();

  expect(calls).toEqual(['clearAll', 'set 65536', 'clearAll']);
});

it('throws when keys remain after erasing', () => {
  mmkv.clearAll.mockImplementation(() => {});

  expect(store.eraseAll).toThrow('MMKV still holds 2 keys after clearAll');
});
