import { calculateGcs, GCS_TABLE } from './gcs';

test.each([
  [1, 1, 1, 3, '3–8'],
  [2, 2, 4, 8, '3–8'],
  [2, 2, 5, 9, '9–12'],
  [3, 4, 5, 12, '9–12'],
  [3, 4, 6, 13, '13–15'],
  [4, 5, 6, 15, '13–15'],
])('totals E%d V%d M%d as %d, in the range %s', (eyes, verbal, motor, total, band) => {
  expect(calculateGcs({ eyes, verbal, motor })).toMatchObject({ total, band });
});

test.each(['eyes', 'verbal', 'motor'])('has no total or band when %s is not testable', (component) => {
  const { total, band } = calculateGcs({ eyes: 4, verbal: 5, motor: 6, [component]: 'NT' });

  expect([total, band]).toEqual([undefined, undefined]);
});

test.each([
  ['eyes', '4 spontaneous, 3 toSound, 2 toPressure, 1 none, NT notTestable'],
  ['verbal', '5 oriented, 4 confused, 3 words, 2 sounds, 1 none, NT notTestable'],
  ['motor', '6 obeys, 5 localises, 4 normalFlexion, 3 abnormalFlexion, 2 extension, 1 none, NT notTestable'],
] as const)('gives each response of %s its published points', (component, expected) => {
  expect(GCS_TABLE[component].map(({ points, response }) => `${points} ${response}`).join(', ')).toBe(
    expected,
  );
});
