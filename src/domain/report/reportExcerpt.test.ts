import { findReportExcerpt } from './reportExcerpt';

test.each([
  ['an edited line', 'A\na1\na2', 'A\nx\na2', 1, true],
  ['the item of a new first section', 'B\nb1', 'A\na1\n\nB\nb1', 1, true],
  ['the item of a new last section', 'A\na1', 'A\na1\n\nB\nb1', 4, true],
  ['the first recorded item', '', 'A\na1', 1, true],
  ['the line before a removed one', 'A\na1\na2\na3', 'A\na1\na3', 1, false],
  ['the last line of an unchanged text', 'A\na1', 'A\na1', 1, false],
])('points to %s', (_description, previousText, text, lineIndex, isLineChanged) => {
  expect(findReportExcerpt(previousText, text)).toMatchObject({ lineIndex, isLineChanged });
});
