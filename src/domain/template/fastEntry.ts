import { addItems, type ItemPath, type NewItem, updateOptions } from './itemEdits';
import type { Template } from './template';

export type FastEntryTarget =
  { kind: 'findings'; sectionIndex: number } | { kind: 'options'; path: ItemPath };

/** Text with one finding or option on each line. */
export interface FastEntry {
  target: FastEntryTarget;
  text: string;
}

/** Word processors also end a line with a vertical tab or U+2028. */
const LINE_BREAK = /[\n\r\v\u2028\u2029]/;

/** U+F0B7 is the bullet of a list copied from Word. */
const LIST_BULLET = /^[-–*•·\uF0B7]\s+/;
const NEGATIVE_NUMBER = /^[-–]\s+\d/;

/**
 * What ends a label, in order of precedence: the tab between spreadsheet columns, a colon before a space, and a
 * colon between two words. The colon in "I:E" or "12:30" therefore belongs to the label.
 */
const LABEL_SEPARATORS = [/:?\t/, /:(?:\s|$)/, /(?<=\p{L}{2}):(?=\p{L}{2})/u];

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

export function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Parses lines of the form "Label: normal text". The normal text is optional. */
export function parseFindings(text: string): NewItem[] {
  return splitLines(text).map((line) => parseFinding(line.replace(LIST_BULLET, '')));
}

function parseFinding(line: string): NewItem {
  const separator = LABEL_SEPARATORS.map((pattern) => pattern.exec(line)).find(Boolean);
  if (!separator) {
    return { type: 'finding', label: line };
  }
  const normalText = line.slice(separator.index + separator[0].length).trim();
  return { type: 'finding', label: line.slice(0, separator.index).trim(), ...(normalText && { normalText }) };
}

/** A dash before a number is its sign, unless another line shows that the list has bullets. */
function parseOptions(text: string): string[] {
  const lines = splitLines(text);
  const isBulletList = lines.some((line) => LIST_BULLET.test(line) && !NEGATIVE_NUMBER.test(line));
  return isBulletList ? lines.map((line) => line.replace(LIST_BULLET, '')) : lines;
}

export function applyFastEntry(template: Template, { target, text }: FastEntry): Template {
  if (text.trim() === '') {
    return template;
  }
  if (target.kind === 'findings') {
    return addItems(template, target.sectionIndex, parseFindings(text));
  }
  return updateOptions(template, target.path, (options) => {
    const newOptions = new Set(parseOptions(text));
    options.forEach((option) => newOptions.delete(option));
    return [...options, ...newOptions];
  });
}
