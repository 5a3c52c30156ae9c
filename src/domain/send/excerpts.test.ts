import { findOccurrences, getTextAfter, getTextBefore } from './excerpts';

const TEXT = 'Vitals\r\nBP: 120\r\nPulse: 115\r\n\r\nCourse';

test('shows the last lines up to the middle of a word', () => {
  expect(getTextBefore(TEXT, 26, 2)).toBe('BP: 120\nPulse: 11');
});

test('shows the last words when the cursor is on an empty line', () => {
  expect(getTextBefore(TEXT, 31, 1)).toBe('Pulse: 115\n\n');
});

test('shows the words before an empty line when a section has just begun', () => {
  expect(getTextBefore(TEXT, 32, 2)).toBe('Pulse: 115\n\nC');
});

test('shortens a long paragraph at its start', () => {
  expect(getTextBefore('0123456789'.repeat(5), 50, 1)).toBe('…456789012345678901234567890123456789');
});

test('shows the lines that follow an offset', () => {
  expect(getTextAfter(TEXT, 12, 2)).toBe('120\nPulse: 115');
});

test('shows each occurrence of a character with words of its own line', () => {
  expect(findOccurrences('Puls 80\nseit heute RR ↑ bei Belastung stark\n↑HF', '↑')).toEqual([
    { before: 'heute RR ', after: ' bei Belastung' },
    { before: '', after: 'HF' },
  ]);
});
