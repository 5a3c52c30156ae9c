import { calculateEcgAxis } from './ecgAxis';

function calculateAxisAt(degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return calculateEcgAxis({ netLeadI: Math.cos(radians), netLeadAvf: Math.sin(radians) });
}

test.each([
  [8, 7, 41.2, 'normal'],
  [5, 0, 0, 'normal'],
  [0, 5, 90, 'normal'],
  [-5, 5, 135, 'right'],
  [-5, 0, 180, 'right'],
  [5, -5, -45, 'left'],
  [0, -5, -90, 'left'],
  [-5, -5, -135, 'extreme'],
])('gives I %d and aVF %d as %d°, %s', (netLeadI, netLeadAvf, total, band) => {
  expect(calculateEcgAxis({ netLeadI, netLeadAvf })).toEqual({ total, band });
});

test.each([
  [-179.9, 'extreme'],
  [-90.1, 'extreme'],
  [-90, 'left'],
  [-30.1, 'left'],
  [-30, 'normal'],
  [90, 'normal'],
  [90.1, 'right'],
  [180, 'right'],
])('classifies %d° as %s', (total, band) => {
  expect(calculateAxisAt(total)).toEqual({ total, band });
});

test.each([
  [-30.04, -30, 'normal'],
  [90.04, 90, 'normal'],
  [-90.04, -90, 'left'],
  [-179.96, 180, 'right'],
])('classifies %d° by the displayed %d°', (degrees, total, band) => {
  expect(calculateAxisAt(degrees)).toEqual({ total, band });
});

test('gives +180° for an aVF of negative zero', () => {
  expect(calculateEcgAxis({ netLeadI: -5, netLeadAvf: -0 })).toEqual({ total: 180, band: 'right' });
});

test('has no axis when both leads are zero', () => {
  expect(calculateEcgAxis({ netLeadI: 0, netLeadAvf: -0 })).toBeUndefined();
});
