import { calculatePackYears } from './packYears';

test.each([
  [20, 30, 30],
  [15, 25, 18.75],
  [3, 3, 0.45],
  [1, 0.5, 0.03],
  [0, 40, 0],
])('gives %d cigarettes a day for %d years as %d', (cigarettesPerDay, smokingYears, total) => {
  expect(calculatePackYears({ cigarettesPerDay, smokingYears })).toEqual({ total });
});
