import { listPrompts } from '@/lib/prompts/list-prompts';
import { failMethod } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { createStores } from './create-stores';

const BUILT_IN_TEXT = 'Let one line take a whole breath.';
const BUILT_IN_PROMPT = listPrompts([], 'en').find(({ text }) => text === BUILT_IN_TEXT);
const LATER_TIMESTAMP = '2027-02-01T00:00:00.000Z';

function createPromptFixture() {
  const services = createStorageServices();
  const { promptStore } = createStores(services);
  const readRecords = () => createStores(services).promptStore.getState().promptRecords;

  return {
    ...promptStore.getState(),
    services,
    promptStore,
    readRecords,
    readBuiltInPrompt: (language = 'en') =>
      listPrompts(readRecords(), language).find(({ id }) => id === BUILT_IN_PROMPT.id),
    readCustomPrompts: () => listPrompts(readRecords(), 'en').filter(({ builtIn }) => !builtIn),
  };
}

let fixture = createPromptFixture();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00.000Z') });
  fixture = createPromptFixture();
});

it('stores a record only for the prompt that changed', () => {
  fixture.setPromptSaved(BUILT_IN_PROMPT.id, true);

  expect(fixture.readRecords()).toEqual([
    {
      id: BUILT_IN_PROMPT.id,
      builtIn: true,
      enabled: true,
      saved: true,
      updatedAt: '2027-01-01T00:00:00.000Z',
    },
  ]);
});

it('shows an edited prompt as it was typed in every language', () => {
  fixture.editPrompt(BUILT_IN_PROMPT, { text: 'Breathe.', category: 'speed' });

  expect(fixture.readBuiltInPrompt('es')).toMatchObject({ text: 'Breathe.', edited: true });
});

it('still translates a built-in prompt that is saved with its original text', () => {
  fixture.editPrompt(BUILT_IN_PROMPT, { text: ` ${BUILT_IN_TEXT}\n`, category: 'speed' });

  expect(fixture.readBuiltInPrompt('es').text).toBe(
    'Deja que una línea dure una respiración entera.',
  );
});

it('stores pasted text as one line', () => {
  fixture.addPrompt({ text: ' Hum,\r\n  and follow it. ', category: 'speed' });

  expect(fixture.readCustomPrompts()).toMatchObject([{ text: 'Hum, and follow it.' }]);
});

it('moves a custom prompt to another category', () => {
  fixture.addPrompt({ text: 'Hum.', category: 'speed' });

  fixture.editPrompt(fixture.readCustomPrompts()[0], { text: 'Hum.', category: 'repetition' });

  expect(fixture.readCustomPrompts()).toMatchObject([{ category: 'repetition' }]);
});

it('leaves the state unchanged when a write fails', () => {
  failMethod(fixture.services.keyValueStore, 'set');

  expect(() => fixture.setPromptSaved(BUILT_IN_PROMPT.id, true)).toThrow('no space left');
  expect(fixture.promptStore.getState().promptRecords).toEqual([]);
});

describe('resetBuiltInPrompts', () => {
  it('restores the text and enables the prompt, and retains its star', () => {
    fixture.editPrompt(BUILT_IN_PROMPT, { text: 'Breathe.', category: 'speed' });
    fixture.setPromptsEnabled([BUILT_IN_PROMPT], false);
    fixture.setPromptSaved(BUILT_IN_PROMPT.id, true);

    fixture.resetBuiltInPrompts();

    expect(fixture.readBuiltInPrompt()).toMatchObject({
      text: BUILT_IN_TEXT,
      edited: false,
      enabled: true,
      saved: true,
    });
  });

  it('leaves custom prompts unchanged', () => {
    fixture.addPrompt({ text: 'Hum.', category: 'speed' });
    fixture.setPromptsEnabled(fixture.readCustomPrompts(), false);

    fixture.resetBuiltInPrompts();

    expect(fixture.readCustomPrompts()).toMatchObject([{ text: 'Hum.', enabled: false }]);
  });

  it('stores a record that is newer than the change it reverts', () => {
    fixture.editPrompt(BUILT_IN_PROMPT, { text: 'Breathe.', category: 'speed' });
    jest.setSystemTime(new Date(LATER_TIMESTAMP));

    fixture.resetBuiltInPrompts();

    expect(fixture.readRecords()).toMatchObject([{ updatedAt: LATER_TIMESTAMP }]);
  });
});

describe('deleteCustomPrompt', () => {
  beforeEach(() => {
    fixture.addPrompt({ text: 'Hum.', category: 'speed' });
    jest.setSystemTime(new Date(LATER_TIMESTAMP));
    fixture.deleteCustomPrompt(fixture.readCustomPrompts()[0].id);
  });

  it('removes the prompt from the list', () => {
    expect(fixture.readCustomPrompts()).toEqual([]);
  });

  it('stores a newer record without the text', () => {
    const [record] = fixture.readRecords();

    expect(record.updatedAt).toBe(LATER_TIMESTAMP);
    expect(record).not.toHaveProperty('text');
  });
});
