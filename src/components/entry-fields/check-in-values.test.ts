import { CHECK_IN_FIXTURE } from '../../../test/fixtures';
import { createCheckInValues, hasUnsavedText, parseCheckInValues } from './check-in-values';

function createValues(changes) {
  return { ...createCheckInValues(CHECK_IN_FIXTURE), ...changes };
}

describe('parseCheckInValues', () => {
  it('adds unconfirmed text to the tags, without duplicates', () => {
    const values = createValues({ tags: ['Work'], tagText: '#work, home' });

    expect(parseCheckInValues(values).data.tags).toEqual(['Work', 'home']);
  });

  it('omits a blank note', () => {
    expect(parseCheckInValues(createValues({ noteText: ' \n' })).data.note).toBeUndefined();
  });

  it('counts the length of a note in code points', () => {
    expect(parseCheckInValues(createValues({ noteText: '🌧'.repeat(280) })).success).toBe(true);
  });

  it.each([
    ['a note of 281 characters', { noteText: 'a'.repeat(281) }],
    ['an unconfirmed tag of 31 characters', { tagText: 'a'.repeat(31) }],
    ['an unconfirmed sixth tag', { tags: ['a', 'b', 'c', 'd', 'e'], tagText: 'f' }],
  ])('rejects %s', (_description, changes) => {
    expect(parseCheckInValues(createValues(changes)).success).toBe(false);
  });
});

describe('hasUnsavedText', () => {
  const savedCheckIn = { ...CHECK_IN_FIXTURE, tags: ['work'], note: 'Long day' };

  it.each([
    [{}, false],
    [{ feelingsBefore: ['calm'] }, false],
    [{ noteText: 'Long day, again' }, true],
    [{ tagText: 'home' }, true],
    [{ tags: ['home'] }, true],
  ])('after the change %j returns %j', (changes, expectedResult) => {
    const values = { ...createCheckInValues(savedCheckIn), ...changes };

    expect(hasUnsavedText(values, savedCheckIn)).toBe(expectedResult);
  });
});
