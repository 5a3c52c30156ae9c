const SEPARATOR = ', ';

/** With a separator at both ends, "links" cannot match inside "links betont". */
function wrapInSeparators(text: string): string {
  return `${SEPARATOR}${text.trim()}${SEPARATOR}`;
}

export function hasDetailOption(detail: string, option: string): boolean {
  return wrapInSeparators(detail).includes(wrapInSeparators(option));
}

/** Adds `option` to the comma-separated `detail`, or removes it. All other text is kept. */
export function toggleDetailOption(detail: string, option: string): string {
  if (hasDetailOption(detail, option)) {
    const remainder = wrapInSeparators(detail).replace(wrapInSeparators(option), SEPARATOR);
    return remainder.slice(SEPARATOR.length, -SEPARATOR.length);
  }
  const currentText = detail.trim().replace(/,$/, '');
  return currentText === '' ? option : `${currentText}${SEPARATOR}${option}`;
}
