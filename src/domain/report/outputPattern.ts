import { replacePlaceholders } from '../template/placeholders';

/**
 * Fills `pattern` line by line. A line that holds only empty placeholders is removed, and consecutive blank
 * lines of the pattern become one, so that an omitted section leaves no gap.
 */
export function fillOutputPattern(pattern: string, resolvePlaceholder: (id: string) => string): string {
  const lines: string[] = [];
  for (const patternLine of pattern.split('\n')) {
    const line = replacePlaceholders(patternLine, resolvePlaceholder).trimEnd();
    const isParagraphBreak = patternLine.trim() === '' && Boolean(lines.at(-1));
    if (line !== '' || isParagraphBreak) {
      lines.push(line);
    }
  }
  return lines.join('\n').trimEnd();
}
