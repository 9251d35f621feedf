import fc from 'fast-check';
import { createExcerpt, splitByMatches } from './excerpt';
import { foldText } from './fold-text';
import { parseQuery } from './parse-query';

describe('foldText', () => {
  it.each([
    ['Latin accents', 'CAFÉ Mañana', 'cafe manana'],
    ['decomposed accents', 'cafe\u0301', 'cafe'],
    ['Vietnamese', 'Đường', 'duong'],
    ['letters with strokes and ligatures', 'Łódź Søren cœur', 'lodz soren coeur'],
    ['the German sharp s', 'Straße', 'strasse'],
    ['Turkish dotted and dotless i', 'İyi ışık', 'iyi isik'],
    ['Greek accents and the final sigma', 'Ήλιος', 'ηλιοσ'],
    ['Cyrillic', 'Ёлка', 'елка'],
    ['Arabic vowel marks and hamza', 'أَمَل', 'امل'],
    ['Hebrew vowel points', 'שָׁלוֹם', 'שלום'],
    ['full-width and half-width forms', 'Ｗｏｒｋ ｶﾞﾗｽ', 'work ガラス'],
    ['every kind of apostrophe', "can’t can't can´t", 'cant cant cant'],
    ['emoji variants', '❤️ 👍🏽', '❤ 👍'],
    ['direction marks', '\u200Fwork', 'work'],
  ])('folds %s', (_description, text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  it.each(['がっこう', 'काम', '한글', 'น้อง'])('keeps the marks that spell %s', (text) => {
    expect(foldText(text)).toBe(text);
  });
});

describe('parseQuery', () => {
  it.each([
    [' Last  TRAIN ', ['last', 'train']],
    ['#work, ＃home', ['work', 'home']],
    ['“low tide”.', ['low', 'tide']],
    ['¿qué?', ['que']],
    ['雨\u3000散歩', ['雨', '散歩']],
    ['tea tea', ['tea']],
    [':)', [':)']],
    ['# ', []],
    ['', []],
  ])('reads %j as %j', (query, expectedTerms) => {
    expect(parseQuery(query)).toEqual(expectedTerms);
  });
});

describe('splitByMatches', () => {
  it.each([
    ['A Café by the Straße', 'strasse cafe', ['Café', 'Straße']],
    ['I can’t settle', "can't", ['can’t']],
    ['🌧️ rain, more rain', 'rain', ['rain', 'rain']],
    ['coastline', 'coast stline', ['coastline']],
    ['今日は雨でした', '雨', ['雨']],
  ])('marks %j as written for the query %j', (text, query, expectedMatches) => {
    const matches = splitByMatches(text, parseQuery(query)).filter(({ isMatch }) => isMatch);

    expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
  });

  it('returns segments that join to the original text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const segments = splitByMatches(text, parseQuery(text.slice(2, 5)));

        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
    );
  });
});

describe('createExcerpt', () => {
  it('starts at a word shortly before a late match', () => {
    const note = 'Woke long before the alarm and lay there listening to the rain.';

    expect(createExcerpt([note], ['rain'])).toBe('…listening to the rain.');
  });

  it('selects the text with the most terms', () => {
    expect(createExcerpt(['Tea', 'Cold tea'], ['tea', 'cold'])).toBe('Cold tea');
  });

  it('replaces line breaks with spaces', () => {
    expect(createExcerpt(['One\n\nrain'], ['rain'])).toBe('One rain');
  });

  it('returns null when no text has a term', () => {
    expect(createExcerpt(['Tea'], ['rain'])).toBeNull();
  });
});
