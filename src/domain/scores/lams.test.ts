import { calculateLams, LAMS_TABLE } from './lams';

test.each([
  [0, 0, 0, 0, '0–3'],
  [1, 1, 1, 3, '0–3'],
  [1, 2, 1, 4, '4–5'],
  [1, 2, 2, 5, '4–5'],
])(
  'totals face %d, arm %d and grip %d as %d, in the range %s',
  (facialDroop, armDrift, grip, total, band) => {
    expect(calculateLams({ facialDroop, armDrift, grip })).toEqual({ total, band });
  },
);

test.each([
  ['facialDroop', '0 absent, 1 present'],
  ['armDrift', '0 holds, 1 drifts, 2 fallsQuickly'],
  ['grip', '0 normal, 1 weak, 2 noGrip'],
] as const)('gives each response of %s its published points', (component, expected) => {
  expect(LAMS_TABLE[component].map(({ points, response }) => `${points} ${response}`).join(', ')).toBe(
    expected,
  );
});
