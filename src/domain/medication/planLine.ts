import type { MedicationLabels } from './medicationLabels';
import {
  formatLineName,
  joinNameAndIngredient,
  type MedicationLine,
  type PlanSource,
} from './medicationLine';
import type { PlanMedication } from './medicationPlan';

function formatName(
  { name = '', pzn, ingredients }: PlanMedication,
  labels: MedicationLabels,
): string | undefined {
  const ingredient = ingredients
    .map(({ name: ingredientName, strength }) => [ingredientName, strength].filter(Boolean).join(' '))
    .filter(Boolean)
    .join(' + ');
  const hasOnlyStrengths = name === '' && ingredient !== '' && ingredients.every((part) => !part.name);
  if (hasOnlyStrengths) {
    return `${formatLineName({ pzn }, labels)} (${ingredient})`;
  }
  return joinNameAndIngredient({ name, ingredient }) || undefined;
}

/** An amount with a dash, such as the range `1-2`, is bracketed, or it would shift the later times of day. */
function formatDoseAmount(amount = '0'): string {
  return /[-–]/.test(amount) ? `(${amount})` : amount;
}

function formatDoseUnit(
  { doseUnitCode, doseUnitText }: PlanMedication,
  labels: MedicationLabels,
): string | undefined {
  if (doseUnitCode === undefined) {
    return doseUnitText;
  }
  return labels.doseUnits[doseUnitCode] ?? doseUnitText ?? labels.formatUnknownDoseUnit(doseUnitCode);
}

function formatDose(medication: PlanMedication, labels: MedicationLabels): string {
  const { dose, doseText } = medication;
  const unit = formatDoseUnit(medication, labels);
  if (dose) {
    const schedule = [dose.morning, dose.noon, dose.evening, dose.night].map(formatDoseAmount).join('-');
    return [unit ? `${schedule} ${unit}` : schedule, doseText].filter(Boolean).join('; ');
  }
  // A free-text dose can end in a time or a count of days, so the unit must not follow it directly.
  return doseText && unit ? `${doseText} (${labels.unit}: ${unit})` : (doseText ?? '');
}

/** Turns an entry of a plan into the editable text of a line. */
export function createPlanLineContent(
  medication: PlanMedication,
  position: Pick<PlanSource, 'plan' | 'pageNumber' | 'entryIndex'>,
  labels: MedicationLabels,
): Omit<MedicationLine, 'id'> {
  const { sectionCode, hasFreeTextHeading } = medication;
  return {
    source: { kind: 'plan', ...position, sectionCode, hasFreeTextHeading },
    pzn: medication.pzn,
    name: formatName(medication, labels),
    dose: formatDose(medication, labels),
    weeklyIntake: medication.isWeekly ? { weekday: medication.weekday } : undefined,
    hasNote: medication.hasNote,
    intakeTags: [],
  };
}
