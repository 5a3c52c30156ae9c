import { removeInsert, upsertInsert } from '../run/inserts';
import type { Insert, Run } from '../run/run';
import { getPlans } from './lineGroups';
import type { MedicationInsert } from './medicationInsert';
import type { MedicationLine, MedicationLineChanges } from './medicationLine';
import type { ScannedPlan } from './scannedPlan';
import { getCheckedLines, type ScanMode, type ScanSession } from './scanSession';

export function getMedicationInserts(run: Run | undefined): MedicationInsert[] {
  return run?.inserts.filter((insert) => insert.kind === 'med') ?? [];
}

/** Whether `plan` has a page that the report calls missing. Such a page counts even without a checked line. */
export function hasPageMissingFromRun(run: Run, plan: ScannedPlan): boolean {
  return getPlans(getMedicationInserts(run)).some(
    ({ id, pages }) => id === plan.id && pages.length < plan.pages.length,
  );
}

function updatePlan(insert: Insert, plan: ScannedPlan | undefined): Insert {
  if (insert.kind === 'med' && insert.source.kind === 'plan' && insert.source.plan.id === plan?.id) {
    return { ...insert, source: { ...insert.source, plan } };
  }
  return insert;
}

/** Appends the checked lines of `mode`. Later pages of a plan join its earlier pages, in their section. */
export function insertCheckedLines(
  run: Run,
  session: ScanSession,
  { mode, sectionId }: { mode: ScanMode; sectionId?: string },
): Run {
  const plan = mode === 'plan' ? session.plan : undefined;
  const earlierInsert = getMedicationInserts(run).find(
    ({ source }) => source.kind === 'plan' && source.plan.id === plan?.id,
  );
  const newInserts = getCheckedLines(session, mode).map((line): MedicationInsert => ({
    ...line,
    kind: 'med',
    sectionId: earlierInsert ? earlierInsert.sectionId : sectionId,
  }));
  return { ...run, inserts: [...run.inserts, ...newInserts].map((insert) => updatePlan(insert, plan)) };
}

export function updateMedicationInsert(run: Run, insertId: string, changes: MedicationLineChanges): Run {
  const insert = getMedicationInserts(run).find(({ id }) => id === insertId);
  return insert ? upsertInsert(run, { ...insert, ...changes }) : run;
}

export function removeMedicationInserts(run: Run, lines: readonly MedicationLine[]): Run {
  return lines.map(({ id }) => id).reduce(removeInsert, run);
}
