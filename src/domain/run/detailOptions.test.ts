import { toggleDetailOption } from './detailOptions';

test.each([
  ['', 'left', 'left'],
  ['since noon', 'left', 'since noon, left'],
  ['since noon, ', 'left', 'since noon, left'],
  ['left', 'left', ''],
  ['a, left, b', 'left', 'a, b'],
  ['left, b', 'left', 'b'],
  ['not left', 'left', 'not left, left'],
  ['pale, cold', 'pale, cold', ''],
])('toggling in %j the option %j gives %j', (detail, option, expected) => {
  expect(toggleDetailOption(detail, option)).toBe(expected);
});
