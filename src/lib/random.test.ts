import { createRandom } from './random';

function drawValues(count, drawValue) {
  const random = createRandom(7);
  return Array.from({ length: count }, () => drawValue(random));
}

it('yields a fixed sequence for a seed', () => {
  expect(drawValues(4, (random) => random.getInteger(0, 999))).toEqual([73, 681, 433, 571]);
});

it('includes both ends of an integer range', () => {
  expect(new Set(drawValues(100, (random) => random.getInteger(-1, 2)))).toEqual(
    new Set([-1, 0, 1, 2]),
  );
});

it('returns both signs', () => {
  expect(new Set(drawValues(100, (random) => random.getSign()))).toEqual(new Set([-1, 1]));
});

it('picks every item', () => {
  expect(new Set(drawValues(100, (random) => random.pickItem(['a', 'b', 'c'])))).toEqual(
    new Set(['a', 'b', 'c']),
  );
});

it('follows the probability across the first draws of consecutive seeds', () => {
  const draws = Array.from({ length: 10_000 }, (_, seed) => createRandom(seed).getBoolean(0.3));

  expect(draws.filter(Boolean).length / draws.length).toBeCloseTo(0.3, 1);
});
