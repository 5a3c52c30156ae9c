import { AMLODIPINE, buildPzn } from '../../../test/libraryFixtures';
import { createRowValidator } from './rowValidator';

test('refuses the file at entry 500,001', () => {
  const validator = createRowValidator();
  const validateRow = (rowNumber: number) =>
    validator.validateRows([{ rowNumber, entry: { ...AMLODIPINE, pzn: buildPzn(rowNumber) } }]);
  for (let rowNumber = 1; rowNumber <= 500_000; rowNumber++) {
    validateRow(rowNumber);
  }

  expect(() => validateRow(500_001)).toThrow('tooManyEntries');
});

test('refuses a file without entries', () => {
  expect(() => createRowValidator().assertFileIsValid()).toThrow('empty');
});
