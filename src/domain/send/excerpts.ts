/** Keeps an excerpt of wrapping paragraphs about as tall as one of short lines. */
const CHARACTERS_PER_LINE = 36;

export function removeCarriageReturns(text: string): string {
  return text.replaceAll('\r', '');
}

/** Returns the last `lineCount` lines before `offset`, not counting the empty lines at the end. */
export function getTextBefore(text: string, offset: number, lineCount: number): string {
  const precedingText = removeCarriageReturns(text.slice(0, offset));
  const visibleText = precedingText.trimEnd();
  const lastLines = visibleText.split('\n').slice(-lineCount).join('\n').trimStart();
  const maxLength = lineCount * CHARACTERS_PER_LINE;
  const excerpt = lastLines.length > maxLength ? `…${lastLines.slice(-maxLength)}` : lastLines;
  return excerpt + precedingText.slice(visibleText.length);
}

/** Returns the first `lineCount` lines from `offset`. */
export function getTextAfter(text: string, offset: number, lineCount: number): string {
  const firstLines = removeCarriageReturns(text.slice(offset).split('\n', lineCount).join('\n'));
  const maxLength = lineCount * CHARACTERS_PER_LINE;
  return firstLines.length > maxLength ? `${firstLines.slice(0, maxLength)}…` : firstLines;
}
