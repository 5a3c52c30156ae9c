import type { MedicationLabels } from './medicationLabels';
import type { PlanHeading } from './medicationPlan';
import { isValidPzn } from './pzn';
import type { ScannedPlan } from './scannedPlan';

/** What a discarded note can say. The user reads it off the paper. */
const INTAKE_TAGS = ['asNeeded', 'weekly', 'discontinued'] as const;
type IntakeTag = (typeof INTAKE_TAGS)[number];

export interface PlanSource extends PlanHeading {
  kind: 'plan';
  plan: ScannedPlan;
  pageNumber: number;
  entryIndex: number;
}

export interface MedicationLine {
  id: string;
  source: PlanSource | { kind: 'package' } | { kind: 'library' };
  pzn?: string;
  /** Undefined until the plan, the library or the user names the medication. */
  name?: string;
  /** Includes the unit. Empty if unknown. */
  dose: string;
  /** Set by the plan, so unlike an intake tag it cannot be switched off by a stray tap. */
  weeklyIntake?: { weekday?: number };
  hasNote?: boolean;
  intakeTags: IntakeTag[];
}

export type MedicationLineChanges = Partial<Pick<MedicationLine, 'name' | 'dose' | 'intakeTags'>>;

/** The fields of a library entry that a line uses. */
export interface NamedMedication {
  pzn: string;
  name: string;
  ingredient: string;
}

type LineRemark = keyof MedicationLabels['remarks'];

/** Android delivers U+FFFD for each umlaut, `µ` and `½` of a plan. */
const UNREADABLE_CHARACTER = '\uFFFD';

export function hasUnreadableCharacter(text: string): boolean {
  return text.includes(UNREADABLE_CHARACTER);
}

function formatFieldText(text: string): string {
  return text.replaceAll(UNREADABLE_CHARACTER, '?').replace(/\s+/g, ' ').trim();
}

/** Matches whole words, so that "A 50" does not contain "A 5". */
function containsPhrase(text: string, phrase: string): boolean {
  return phrase === '' || ` ${text} `.toLowerCase().includes(` ${phrase} `.toLowerCase());
}

/** Returns `name (ingredient)`, or only the one that already says both. */
export function joinNameAndIngredient({ name, ingredient }: Omit<NamedMedication, 'pzn'>): string {
  if (containsPhrase(name, ingredient)) {
    return name;
  }
  return containsPhrase(ingredient, name) ? ingredient : `${name} (${ingredient})`;
}

export function hasName(line: MedicationLine): boolean {
  return Boolean(line.name?.trim());
}

export function getSelectableIntakeTags(line: MedicationLine): IntakeTag[] {
  return INTAKE_TAGS.filter((tag) => tag !== 'weekly' || !line.weeklyIntake);
}

export function toggleIntakeTag(tags: readonly IntakeTag[], tag: IntakeTag): IntakeTag[] {
  return tags.includes(tag) ? tags.filter((otherTag) => otherTag !== tag) : [...tags, tag];
}

export function getLineRemarks(line: MedicationLine): LineRemark[] {
  const remarks: LineRemark[] = [];
  if ([line.name ?? '', line.dose].some(hasUnreadableCharacter)) {
    remarks.push('unreadable');
  }
  if (!hasName(line) && line.pzn !== undefined && !isValidPzn(line.pzn)) {
    remarks.push('invalidPzn');
  }
  if (line.hasNote) {
    remarks.push('note');
  }
  return remarks;
}

export function formatLineName(
  { name = '', pzn }: Pick<MedicationLine, 'name' | 'pzn'>,
  labels: MedicationLabels,
): string {
  return formatFieldText(name) || (pzn ? `PZN ${pzn}` : labels.unnamed);
}

export function formatLineDose(line: MedicationLine, labels: MedicationLabels): string {
  const dose = formatFieldText(line.dose);
  return dose && line.intakeTags.includes('discontinued') ? `${labels.previously} ${dose}` : dose;
}

/** Returns the words that keep the dose from reading as daily, or an empty string. */
export function formatLineIntake(
  { intakeTags, weeklyIntake }: MedicationLine,
  labels: MedicationLabels,
): string {
  return [
    intakeTags.includes('discontinued') && labels.intakeTags.discontinued,
    intakeTags.includes('asNeeded') && labels.intakeTags.asNeeded,
    (weeklyIntake || intakeTags.includes('weekly')) && labels.intakeTags.weekly,
    weeklyIntake?.weekday && labels.weekdays[weeklyIntake.weekday - 1],
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatMedicationLine(line: MedicationLine, labels: MedicationLabels): string {
  const name = formatLineName(line, labels);
  const dosage = [formatLineIntake(line, labels), formatLineDose(line, labels)].filter(Boolean).join(', ');
  const remarks = getLineRemarks(line).map((remark) => `[${labels.remarks[remark]}]`);
  return [dosage ? `${name}: ${dosage}` : name, ...remarks].join(' ');
}
