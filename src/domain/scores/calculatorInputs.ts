import { updateItemValue } from '../run/itemEdits';
import { getEnabledSections, getFieldText, type Run } from '../run/run';
import type { Item, ScoreInput } from '../template/template';
import type { CalculatorValues } from './calculateScore';
import { getMeasurementLimits, MEASUREMENT_IDS, type MeasurementId, parseMeasurement } from './measurements';

/** The inputs that are selected, not typed. */
export type CalculatorChoices = Omit<CalculatorValues, MeasurementId>;

/** What was entered in a calculator and has no field in the report. */
export interface CalculatorInputs {
  /** The measurements as typed. */
  texts: Partial<Record<MeasurementId, string>>;
  choices: CalculatorChoices;
}

export const EMPTY_INPUTS: CalculatorInputs = { texts: {}, choices: {} };

/** For each measurement that lives in the report, the id of its item. */
export type ItemLinks = Partial<Record<ScoreInput, string>>;

interface LinkedField {
  item: Item;
  text: string;
}

export type LinkedFields = Partial<Record<MeasurementId, LinkedField>>;

/** Returns the linked fields that the report prints. Those of a disabled or removed block are absent. */
export function readLinkedFields(run: Run, links: ItemLinks): LinkedFields {
  const fields: LinkedFields = {};
  for (const section of getEnabledSections(run)) {
    for (const item of section.items) {
      if (item.scoreInput && links[item.scoreInput] === item.id) {
        fields[item.scoreInput] = { item, text: getFieldText(run.values[item.id]) };
      }
    }
  }
  return fields;
}

export function hasUnavailableLink(run: Run, links: ItemLinks): boolean {
  return Object.keys(readLinkedFields(run, links)).length < Object.keys(links).length;
}

export function countFilledFields(fields: LinkedFields): number {
  return Object.values(fields).filter(({ text }) => text.trim() !== '').length;
}

export function clearLinkedFields(run: Run, fields: LinkedFields): Run {
  return Object.values(fields).reduce(
    (editedRun, { item }) => updateItemValue(editedRun, item.id, { value: '' }),
    run,
  );
}

/** A linked field takes precedence even when it is empty, so a score cannot contradict the report. */
export function getMeasurementText(
  id: MeasurementId,
  inputs: CalculatorInputs,
  fields: LinkedFields,
): string {
  return fields[id]?.text ?? inputs.texts[id] ?? '';
}

export function parseCalculatorValues(inputs: CalculatorInputs, fields: LinkedFields): CalculatorValues {
  const values: CalculatorValues = { ...inputs.choices };
  for (const id of MEASUREMENT_IDS) {
    const limits = getMeasurementLimits(id, fields[id]?.item);
    const measurement = parseMeasurement(getMeasurementText(id, inputs, fields), limits);
    if (measurement.status === 'valid') {
      values[id] = measurement.value;
    }
  }
  return values;
}
