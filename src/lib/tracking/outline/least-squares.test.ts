import { solveLeastSquares } from './least-squares';

it('solves an exactly determined system', () => {
  const equations = [
    { coefficients: [1, 1], value: 5, weight: 1 },
    { coefficients: [1, -1], value: 1, weight: 1 },
  ];

  expect(solveLeastSquares(equations, 2)).toEqual([3, 2]);
});

it('resolves conflicting equations by their weights', () => {
  const equations = [
    { coefficients: [1], value: 0, weight: 3 },
    { coefficients: [1], value: 8, weight: 1 },
  ];

  expect(solveLeastSquares(equations, 1)).toEqual([2]);
});
