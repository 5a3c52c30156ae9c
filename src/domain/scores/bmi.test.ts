import { calculateBmi } from './bmi';

test('rounds 70 kg at 170 cm to 24.2', () => {
  expect(calculateBmi({ heightCm: 170, weightKg: 70 })).toEqual({ total: 24.2, band: 'normal' });
});

test.each([
  [73.6, 18.4, 'underweight'],
  [74, 18.5, 'normal'],
  [99.6, 24.9, 'normal'],
  [100, 25, 'preObesity'],
  [119.6, 29.9, 'preObesity'],
  [120, 30, 'obesityClass1'],
  [139.6, 34.9, 'obesityClass1'],
  [140, 35, 'obesityClass2'],
  [159.6, 39.9, 'obesityClass2'],
  [160, 40, 'obesityClass3'],
])('classifies %d kg at 200 cm as %d, %s', (weightKg, total, band) => {
  expect(calculateBmi({ heightCm: 200, weightKg })).toEqual({ total, band });
});

test.each([
  [73.8, 18.5, 'normal'],
  [99.7, 24.9, 'normal'],
  [99.8, 25, 'preObesity'],
  [119.8, 30, 'obesityClass1'],
])('classifies %d kg at 200 cm by the displayed %d', (weightKg, total, band) => {
  expect(calculateBmi({ heightCm: 200, weightKg })).toEqual({ total, band });
});

test('rounds an exact half upwards despite floating-point error', () => {
  expect(calculateBmi({ heightCm: 160, weightKg: 80 }).total).toBe(31.3);
});
