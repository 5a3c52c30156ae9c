import type { Run } from '../run/run';
import type { Template } from '../template/template';
import { collectFieldTexts } from './itemLines';
import { fillOutputPattern } from './outputPattern';

/** Returns the snippet's text with its variables taken from `run.values`, and `emptyText` for the others. */
export function renderSnippet(
  snippet: Template,
  run: Pick<Run, 'values' | 'language'>,
  emptyText = '',
): string {
  const fieldTexts = collectFieldTexts(run, snippet.sections);
  return fillOutputPattern(snippet.outputPattern, (id) => fieldTexts.get(id) ?? emptyText);
}
