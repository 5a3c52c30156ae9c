import type { MedicationLabels } from './medicationLabels';
import type { MedicationLine, PlanSource } from './medicationLine';
import { countFreeTextLines, countPlanEntries, type ScannedPlan } from './scannedPlan';

type PlanLine = MedicationLine & { source: PlanSource };

/** Consecutive lines below one heading of a plan. */
export interface LineGroup {
  heading?: string;
  lines: MedicationLine[];
}

/** The lines of one plan, of all packages, or of all library entries. */
export interface MedicationList {
  title: string;
  plan?: ScannedPlan;
  groups: LineGroup[];
}

function isPlanLine(line: MedicationLine): line is PlanLine {
  return line.source.kind === 'plan';
}

/** Returns each plan that `lines` come from, once. */
export function getPlans(lines: readonly MedicationLine[]): ScannedPlan[] {
  const plansById = new Map(lines.filter(isPlanLine).map(({ source }) => [source.plan.id, source.plan]));
  return [...plansById.values()];
}

export function getPlanLines(lines: readonly MedicationLine[], plan: ScannedPlan): PlanLine[] {
  return lines.filter(isPlanLine).filter(({ source }) => source.plan.id === plan.id);
}

function formatSectionCode(sectionCode: string, labels: MedicationLabels): string {
  return labels.sections[sectionCode] ?? labels.formatUnknownSection(sectionCode);
}

function formatHeading(
  { sectionCode, hasFreeTextHeading }: PlanSource,
  labels: MedicationLabels,
): string | undefined {
  if (sectionCode !== undefined) {
    return formatSectionCode(sectionCode, labels);
  }
  return hasFreeTextHeading ? labels.headings.freeText : undefined;
}

function comparePlanPositions({ source: first }: PlanLine, { source: second }: PlanLine): number {
  return first.pageNumber - second.pageNumber || first.entryIndex - second.entryIndex;
}

/** Keeps the order of the paper. Only the first group can lack a heading, so no line falls under a foreign one. */
export function groupPlanLines(lines: readonly PlanLine[], labels: MedicationLabels): LineGroup[] {
  const groups: LineGroup[] = [];
  for (const line of [...lines].sort(comparePlanPositions)) {
    const lastGroup = groups.at(-1);
    const neutralHeading = lastGroup?.heading && labels.headings.otherPlanEntries;
    const heading = formatHeading(line.source, labels) ?? neutralHeading;
    if (lastGroup && lastGroup.heading === heading) {
      lastGroup.lines.push(line);
    } else {
      groups.push({ heading, lines: [line] });
    }
  }
  return groups;
}

export function groupLinesBySource(
  lines: readonly MedicationLine[],
  labels: MedicationLabels,
): MedicationList[] {
  const { headings } = labels;
  const lists = getPlans(lines).map((plan, index): MedicationList => {
    const planLines = getPlanLines(lines, plan);
    const planTitle = index === 0 ? headings.plan : headings.otherPlan;
    const title =
      planLines.length < countPlanEntries(plan) ? `${planTitle} (${headings.excerpt})` : planTitle;
    return { title, plan, groups: groupPlanLines(planLines, labels) };
  });
  const packageLines = lines.filter(({ source }) => source.kind === 'package');
  if (packageLines.length > 0) {
    lists.push({ title: headings.packages, groups: [{ lines: packageLines }] });
  }
  const libraryLines = lines.filter(({ source }) => source.kind === 'library');
  if (libraryLines.length > 0) {
    const title = lists.length > 0 ? headings.otherMedications : headings.medications;
    lists.push({ title, groups: [{ lines: libraryLines }] });
  }
  return lists;
}

/** Says how many free-text lines were discarded and under which headings. Undefined if there were none. */
export function formatFreeTextRemark(plan: ScannedPlan, labels: MedicationLabels): string | undefined {
  const lineCount = countFreeTextLines(plan);
  if (lineCount === 0) {
    return undefined;
  }
  const sectionCodes = new Set(plan.pages.flatMap((page) => page.freeTextSectionCodes));
  const headings = [...sectionCodes].map((sectionCode) => formatSectionCode(sectionCode, labels)).join(', ');
  const remark = labels.formatFreeTextCount(lineCount);
  return headings ? `${headings}: ${remark}.` : `${remark}.`;
}
