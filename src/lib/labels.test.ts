import { mergeLabels, parseMaterials, parseTags, removeLabel } from './labels';

describe('parseTags', () => {
  it.each([
    [' work ', ['work']],
    ['#work', ['work']],
    ['# work', ['work']],
    ['#work #family', ['work', 'family']],
    ['work,#family,', ['work', 'family']],
    ['仕事、家族', ['仕事', '家族']],
    ['late \u00a0 night', ['late night']],
    ['cafe\u0301', ['café']],
    ['C# exam', ['C# exam']],
    ['#️⃣', ['#️⃣']],
    [' # , ', []],
  ])('reads %j as %j', (text, expectedTags) => {
    expect(parseTags(text)).toEqual(expectedTags);
  });
});

describe('parseMaterials', () => {
  const getSpanishLabel = (material) => (material === 'pencil' ? 'Lápiz' : material);

  it.each([
    ['ink, coffee', ['ink', 'coffee']],
    ['0,5 mm liner', ['0,5 mm liner']],
    ['#2 pencil', ['#2 pencil']],
    ['Pencil', ['pencil']],
    ['LÁPIZ', ['pencil']],
  ])('reads %j as %j', (text, expectedMaterials) => {
    expect(parseMaterials(text, getSpanishLabel)).toEqual(expectedMaterials);
  });
});

it('retains the first spelling of labels that differ only in letter case', () => {
  expect(mergeLabels(['Work'], ['work', 'home', 'HOME'])).toEqual(['Work', 'home']);
});

it('removes a label in any letter case', () => {
  expect(removeLabel(['Work', 'home'], 'work')).toEqual(['home']);
});
