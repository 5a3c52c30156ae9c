/** Keeps an excerpt of wrapping paragraphs about as tall as one of short lines. */
const CHARACTERS_PER_LINE = 36;

export function removeCarriageReturns(text: string): string {
  return text.replaceAll('\r', '');
}

/** Returns the last `lineCount` lines before `offset`. Empty lines at either end do not count. */
export function getTextBefore(text: string, offset: number, lineCount: number): string {
  const precedingText = removeCarriageReturns(text.slice(0, offset));
  const visibleText = precedingText.trimEnd();
  const lines = visibleText.split('\n');
  const firstLineIndex = lines.findLastIndex(
    (line, index) => index <= lines.length - lineCount && line !== '',
  );
  const lastLines = lines.slice(Math.max(0, firstLineIndex)).join('\n');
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

/** Returns, for each occurrence of `character`, up to two words on each side from the same line. */
export function findOccurrences(text: string, character: string): { before: string; after: string }[] {
  const occurrences = [];
  for (let index = text.indexOf(character); index >= 0; index = text.indexOf(character, index + 1)) {
    const endIndex = index + character.length;
    const precedingText = text.slice(Math.max(0, index - CHARACTERS_PER_LINE), index);
    const followingText = text.slice(endIndex, endIndex + CHARACTERS_PER_LINE);
    occurrences.push({
      before: /(?:\S+ )?\S+ ?$/.exec(precedingText)?.[0] ?? '',
      after: /^ ?\S+(?: \S+)?/.exec(followingText)?.[0] ?? '',
    });
  }
  return occurrences;
}
