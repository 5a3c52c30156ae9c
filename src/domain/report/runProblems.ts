import { getItemState } from '../run/progress';
import { getEnabledSections, type Run } from '../run/run';
import { formatScoreInsert } from '../scores/scoreInsert';
import type { CalculatorId, Item, Section } from '../template/template';
import type { ReportLabels } from './reportLabels';

/** Something that the report leaves out. `id` is the id of the item or insert. */
export type RunProblem =
  | { kind: 'invalidValue' | 'missingRequired'; id: string; label: string; sectionTitle: string }
  | { kind: 'invalidScore'; id: string; tool: CalculatorId };

function findItemProblems(run: Run, section: Section, item: Item): RunProblem[] {
  const state = getItemState(run, item);
  const location = { id: item.id, label: item.label, sectionTitle: section.title };
  if (state === 'invalid') {
    return [{ kind: 'invalidValue', ...location }];
  }
  return state === 'empty' && item.required ? [{ kind: 'missingRequired', ...location }] : [];
}

export function findSectionProblems(run: Run, sections: readonly Section[]): RunProblem[] {
  return sections.flatMap((section) => section.items.flatMap((item) => findItemProblems(run, section, item)));
}

export function findRunProblems(run: Run, labels: ReportLabels): RunProblem[] {
  const scoreProblems = run.inserts
    .filter((insert) => insert.kind === 'score')
    .filter((insert) => formatScoreInsert(insert, run, labels) === undefined)
    .map(({ id, tool }): RunProblem => ({ kind: 'invalidScore', id, tool }));
  return [...findSectionProblems(run, getEnabledSections(run)), ...scoreProblems];
}
