export interface ReportExcerpt {
  lines: string[];
  /** The last added or changed line or, after a removal, the line before the removed ones. */
  lineIndex: number;
  isLineChanged: boolean;
}

function countEqualLines(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((line, lineIndex) => line !== second[lineIndex]);
  return index === -1 ? first.length : index;
}

/** Locates the most recent change of the report. Equal texts give the last line. */
export function findReportExcerpt(previousText: string, text: string): ReportExcerpt {
  const previousLines = previousText.split('\n');
  const lines = text.split('\n');
  const prefixCount = countEqualLines(lines, previousLines);
  const suffixCount = countEqualLines(
    lines.slice(prefixCount).reverse(),
    previousLines.slice(prefixCount).reverse(),
  );
  const lineIndex = lines.slice(0, lines.length - suffixCount).findLastIndex((line) => line !== '');
  return { lines, lineIndex: Math.max(0, lineIndex), isLineChanged: lineIndex >= prefixCount };
}
