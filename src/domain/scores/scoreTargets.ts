import { removeInsert, upsertInsert } from '../run/inserts';
import { getEnabledSections, type Run, type RunStructure } from '../run/run';
import { type CalculatorId, SCORE_INPUTS, type Section } from '../template/template';
import {
  type CalculatorInputs,
  countFilledFields,
  type ItemLinks,
  readLinkedFields,
} from './calculatorInputs';
import { findMeasurementSets, type MeasurementSet } from './measurementSets';
import type { ScoreInsert } from './scoreInsert';

/** How a calculator was opened: from an inserted score, from a section, or from neither. */
export interface CalculatorRequest {
  tool: CalculatorId;
  sectionId?: string;
  insertId?: string;
}

/** One score that a calculator can work on. */
export interface ScoreTarget {
  /** Identifies the target's pending inputs, so that they never reach another target. */
  key: string;
  /** The section that prints the line. Without it, the line ends the report. */
  sectionId?: string;
  links: ItemLinks;
  /** The titles of the sections that hold the linked fields. */
  setTitle?: string;
  /** The score, if it is in the report already. */
  insert?: ScoreInsert;
}

/** Inputs that are not in the report yet, by `ScoreTarget.key`. */
export type PendingInputs = Partial<Record<string, CalculatorInputs>>;

export function createUnlinkedTarget(tool: CalculatorId, sectionId?: string): ScoreTarget {
  return { key: JSON.stringify([tool, sectionId]), sectionId, links: {} };
}

function createInsertTarget(insert: ScoreInsert): ScoreTarget {
  return { key: insert.id, sectionId: insert.sectionId, links: insert.links, insert };
}

function findInserts(run: RunStructure, tool: CalculatorId): ScoreInsert[] {
  return run.inserts.filter((insert) => insert.kind === 'score').filter((insert) => insert.tool === tool);
}

function hasSameLinks(insert: ScoreInsert, links: ItemLinks): boolean {
  return SCORE_INPUTS.every((scoreInput) => insert.links[scoreInput] === links[scoreInput]);
}

function findSectionWithButton(sections: readonly Section[], tool: CalculatorId): Section | undefined {
  return sections.find((section) => section.insertSources?.includes(tool));
}

/** A score without fields in the report can be repeated: each inserted one is a target, and so is a new one. */
function findUnlinkedTargets(
  run: RunStructure,
  tool: CalculatorId,
  sectionId: string | undefined,
): ScoreTarget[] {
  const inserts = findInserts(run, tool).filter(
    (insert) => insert.sectionId === sectionId && hasSameLinks(insert, {}),
  );
  return [...inserts.map(createInsertTarget), createUnlinkedTarget(tool, sectionId)];
}

/** Each set has one score at most. A section that holds sets of its own offers only those. */
function findLinkedTargets(
  run: RunStructure,
  { tool, sectionId }: CalculatorRequest,
  sets: readonly MeasurementSet[],
): ScoreTarget[] {
  const sectionSets = sets.filter((set) => set.sections.some(({ id }) => id === sectionId));
  return (sectionSets.length > 0 ? sectionSets : sets).map(({ sections, links }) => {
    const setTitle = sections.map((section) => section.shortTitle || section.title).join(', ');
    const insert = findInserts(run, tool).find((candidate) => hasSameLinks(candidate, links));
    if (insert) {
      return { ...createInsertTarget(insert), setTitle };
    }
    // With several sets, only its position tells the reader which one a line belongs to.
    const candidateSections = sets.length > 1 ? sections : getEnabledSections(run);
    const defaultSection = findSectionWithButton(candidateSections, tool) ?? sections.at(-1);
    return {
      key: JSON.stringify([tool, links]),
      sectionId: sectionId ?? defaultSection?.id,
      links,
      setTitle,
    };
  });
}

/** Returns at least one target, in report order. */
export function findScoreTargets(run: RunStructure, request: CalculatorRequest): ScoreTarget[] {
  const { tool, sectionId, insertId } = request;
  const sets = findMeasurementSets(run, tool);
  const insert = findInserts(run, tool).find(({ id }) => id === insertId);
  if (insert) {
    const isRepeatable = sets.length === 0 && hasSameLinks(insert, {});
    return isRepeatable ? findUnlinkedTargets(run, tool, insert.sectionId) : [createInsertTarget(insert)];
  }
  if (sets.length > 0) {
    return findLinkedTargets(run, request, sets);
  }
  return findUnlinkedTargets(
    run,
    tool,
    sectionId ?? findSectionWithButton(getEnabledSections(run), tool)?.id,
  );
}

/**
 * A calculator opens on the score `insertId`, or else on the last target that holds any input. If that target
 * has its score already, it opens on the following one, so that a new measurement overwrites no earlier one.
 */
export function findInitialTargetIndex(
  run: Run,
  targets: readonly ScoreTarget[],
  pendingInputs: PendingInputs,
  insertId?: string,
): number {
  const insertIndex = targets.findIndex(({ insert }) => insert && insert.id === insertId);
  if (insertIndex !== -1) {
    return insertIndex;
  }
  const index = targets.findLastIndex(
    ({ key, links, insert }) =>
      insert || pendingInputs[key] || countFilledFields(readLinkedFields(run, links)) > 0,
  );
  return targets[index]?.insert ? Math.min(index + 1, targets.length - 1) : Math.max(index, 0);
}

/** Saves `insert`, and moves the scores of `laterTargets` behind it so that the lines keep the targets' order. */
export function saveScoreInsert(run: Run, insert: ScoreInsert, laterTargets: readonly ScoreTarget[]): Run {
  return laterTargets
    .flatMap((target) => target.insert ?? [])
    .reduce(
      (editedRun, laterInsert) => upsertInsert(removeInsert(editedRun, laterInsert.id), laterInsert),
      upsertInsert(run, insert),
    );
}
