import { getPlanLines, getPlans, groupPlanLines } from './lineGroups';
import type { MedicationLabels } from './medicationLabels';
import {
  hasUnreadableCharacter,
  joinNameAndIngredient,
  type MedicationLine,
  type MedicationLineChanges,
  type NamedMedication,
} from './medicationLine';
import type { MedicationPlanPage } from './medicationPlan';
import { createPlanLineContent } from './planLine';
import { isValidPzn } from './pzn';
import { addPage, hasPage, isPageOfPlan, type ScannedPlan } from './scannedPlan';

export const SCAN_MODES = ['plan', 'package'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** What was scanned or typed but is not in the report yet. It is patient data. */
export interface ScanSession {
  plan?: ScannedPlan;
  lines: MedicationLine[];
  uncheckedLineIds: string[];
  pznText: string;
}

export const EMPTY_SCAN_SESSION: ScanSession = { lines: [], uncheckedLineIds: [], pznText: '' };

export interface ScanContext {
  /** The medication lines that the report already holds. */
  insertedLines: readonly MedicationLine[];
  labels: MedicationLabels;
  createId: () => string;
}

export type ScanResult<Refusal> =
  { status: 'added'; session: ScanSession } | { status: 'refused'; reason: Refusal };

export type PlanRefusal = 'otherPlan' | 'pageRepeated' | 'pageInReport';
export type PackageRefusal = 'packageRepeated' | 'packageInReport';

function findOrCreatePlan(page: MedicationPlanPage, { insertedLines, createId }: ScanContext): ScannedPlan {
  const insertedPlan = getPlans(insertedLines).find((plan) => isPageOfPlan(page, plan));
  return insertedPlan ?? { id: createId(), pageCount: page.pageCount, pages: [] };
}

/** Adds the entries of `page` that neither the session nor the report holds. */
export function addPlanPage(
  session: ScanSession,
  page: MedicationPlanPage,
  context: ScanContext,
): ScanResult<PlanRefusal> {
  const previousPlan = session.plan ?? findOrCreatePlan(page, context);
  if (!isPageOfPlan(page, previousPlan)) {
    return { status: 'refused', reason: 'otherPlan' };
  }
  const { pageNumber } = page;
  const plan = addPage(previousPlan, page);
  const knownEntryIndexes = getPlanLines([...session.lines, ...context.insertedLines], plan)
    .filter(({ source }) => source.pageNumber === pageNumber)
    .map(({ source }) => source.entryIndex);
  const newLines = [...page.medications.entries()]
    .filter(([entryIndex]) => !knownEntryIndexes.includes(entryIndex))
    .map(([entryIndex, medication]) => ({
      id: context.createId(),
      ...createPlanLineContent(medication, { plan, pageNumber, entryIndex }, context.labels),
    }));
  if (hasPage(previousPlan, pageNumber) && newLines.length === 0) {
    return { status: 'refused', reason: session.plan ? 'pageRepeated' : 'pageInReport' };
  }
  return { status: 'added', session: { ...session, plan, lines: [...session.lines, ...newLines] } };
}

export function addPackage(
  session: ScanSession,
  pzn: string,
  context: ScanContext,
): ScanResult<PackageRefusal> {
  const isSamePackage = (line: MedicationLine): boolean => line.source.kind === 'package' && line.pzn === pzn;
  if (session.lines.some(isSamePackage)) {
    return { status: 'refused', reason: 'packageRepeated' };
  }
  if (context.insertedLines.some(isSamePackage)) {
    return { status: 'refused', reason: 'packageInReport' };
  }
  const line: MedicationLine = {
    id: context.createId(),
    source: { kind: 'package' },
    pzn,
    dose: '',
    intakeTags: [],
  };
  return { status: 'added', session: { ...session, lines: [...session.lines, line] } };
}

export function updateLine(
  session: ScanSession,
  lineId: string,
  changes: MedicationLineChanges,
): ScanSession {
  return {
    ...session,
    lines: session.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)),
  };
}

export function setLineChecked(session: ScanSession, lineId: string, isChecked: boolean): ScanSession {
  const otherIds = session.uncheckedLineIds.filter((id) => id !== lineId);
  return { ...session, uncheckedLineIds: isChecked ? otherIds : [...otherIds, lineId] };
}

export function getModeLines(session: ScanSession, mode: ScanMode): MedicationLine[] {
  return session.lines.filter(({ source }) => source.kind === mode);
}

export function getCheckedLines(session: ScanSession, mode: ScanMode): MedicationLine[] {
  return getModeLines(session, mode).filter(({ id }) => !session.uncheckedLineIds.includes(id));
}

/** Returns the heading above each line of the plan, in the order of the paper. */
export function getHeadingsByLineId(
  { plan, lines }: ScanSession,
  labels: MedicationLabels,
): Map<string, string | undefined> {
  const groups = plan ? groupPlanLines(getPlanLines(lines, plan), labels) : [];
  return new Map(groups.flatMap((group) => group.lines.map(({ id }) => [id, group.heading])));
}

export function hasScanResults(session: ScanSession, mode: ScanMode): boolean {
  return mode === 'plan' ? session.plan !== undefined : getModeLines(session, mode).length > 0;
}

export function clearScanResults(session: ScanSession, mode: ScanMode): ScanSession {
  return {
    ...session,
    plan: mode === 'plan' ? undefined : session.plan,
    lines: session.lines.filter(({ source }) => source.kind !== mode),
  };
}

/** Names a line that neither the plan nor the user has named. */
export function applyLibraryName(line: MedicationLine, entries: readonly NamedMedication[]): MedicationLine {
  const entry = entries.find(({ pzn }) => pzn === line.pzn);
  return entry && line.name === undefined ? { ...line, name: joinNameAndIngredient(entry) } : line;
}

export function canAddToLibrary(
  { pzn = '', name = '' }: MedicationLine,
  unknownPzns: readonly string[],
): boolean {
  return unknownPzns.includes(pzn) && isValidPzn(pzn) && !hasUnreadableCharacter(name);
}
