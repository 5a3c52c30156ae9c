import type { ReportLabels } from '../report/reportLabels';
import type { InsertBase } from '../run/run';
import { formatFreeTextRemark, groupLinesBySource, type LineGroup } from './lineGroups';
import type { MedicationLabels } from './medicationLabels';
import {
  formatMedicationLine,
  joinNameAndIngredient,
  type MedicationLine,
  type NamedMedication,
} from './medicationLine';
import { getMissingPageNumbers, type ScannedPlan } from './scannedPlan';

export interface MedicationInsert extends InsertBase, MedicationLine {
  kind: 'med';
}

export function createLibraryMedicationInsert({
  id,
  sectionId,
  entry,
}: InsertBase & { entry: NamedMedication }): MedicationInsert {
  return {
    kind: 'med',
    id,
    sectionId,
    source: { kind: 'library' },
    pzn: entry.pzn,
    name: joinNameAndIngredient(entry),
    dose: '',
    intakeTags: [],
  };
}

function formatLineGroup({ heading, lines }: LineGroup, labels: MedicationLabels): string[] {
  const reportLines = lines.map((line) => `- ${formatMedicationLine(line, labels)}`);
  return heading ? [`${heading}:`, ...reportLines] : reportLines;
}

function formatPlanRemarks(plan: ScannedPlan, labels: MedicationLabels): string[] {
  const missingPageNumbers = getMissingPageNumbers(plan);
  return [
    formatFreeTextRemark(plan, labels),
    missingPageNumbers.length > 0 ? labels.formatMissingPages(missingPageNumbers, plan.pageCount) : undefined,
  ].filter((remark) => remark !== undefined);
}

/** Returns the report lines for all medication inserts of one section. */
export function formatMedicationInserts(
  inserts: readonly MedicationInsert[],
  { medication: labels }: ReportLabels,
): string[] {
  return groupLinesBySource(inserts, labels).flatMap(({ title, plan, groups }) => [
    `${title}:`,
    ...groups.flatMap((group) => formatLineGroup(group, labels)),
    ...(plan ? formatPlanRemarks(plan, labels) : []),
  ]);
}
