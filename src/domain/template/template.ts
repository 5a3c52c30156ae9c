import { type } from 'arktype';
import { LANGUAGES } from '../language';

export const TEMPLATE_KINDS = ['protocol', 'block', 'snippet'] as const;
export const ITEM_TYPES = ['finding', 'text', 'number', 'choice', 'time', 'variable'] as const;
export const CALCULATOR_IDS = ['news2', 'gcs', 'lams', 'ecgAxis', 'bmi', 'packYears'] as const;
export const INSERT_SOURCES = [...CALCULATOR_IDS, 'medication'] as const;

/** The calculator inputs that a number item can feed. */
export const SCORE_INPUTS = [
  'respiratoryRate',
  'spo2',
  'systolicPressure',
  'pulse',
  'temperature',
  'heightCm',
  'weightKg',
  'cigarettesPerDay',
  'smokingYears',
] as const;

/** Ids are keys of plain objects, where `__proto__` cannot be assigned. */
const idSchema = type('string > 0').narrow(
  (id, context) => id !== '__proto__' || context.mustBe('an id other than __proto__'),
);

const itemSchema = type({
  id: idSchema,
  type: type.enumerated(...ITEM_TYPES),
  label: 'string',
  'normalText?': 'string',
  /** The options of a choice, or the one-tap details of a finding. */
  'options?': 'string[]',
  'multi?': 'boolean',
  'unit?': 'string',
  'min?': 'number',
  'max?': 'number',
  'required?': 'boolean',
  'scoreInput?': type.enumerated(...SCORE_INPUTS),
});

const sectionSchema = type({
  id: idSchema,
  title: 'string',
  'shortTitle?': 'string',
  optional: 'boolean',
  'insertSources?': type.enumerated(...INSERT_SOURCES).array(),
  items: itemSchema.array(),
});

/** Checks the shape only, so an unfinished template is valid. A snippet's text is its `outputPattern`. */
export const templateSchema = type({
  id: idSchema,
  kind: type.enumerated(...TEMPLATE_KINDS),
  name: 'string',
  version: 'number.integer',
  'language?': type.enumerated(...LANGUAGES),
  sections: sectionSchema.array(),
  outputPattern: 'string',
  updatedAt: 'string.date.iso',
});

export type Template = typeof templateSchema.infer;
export type Section = typeof sectionSchema.infer;
export type Item = typeof itemSchema.infer;
export type TemplateKind = Template['kind'];
export type CalculatorId = (typeof CALCULATOR_IDS)[number];
export type InsertSource = (typeof INSERT_SOURCES)[number];
export type ScoreInput = (typeof SCORE_INPUTS)[number];

export function getTemplateItems(template: Pick<Template, 'sections'>): Item[] {
  return template.sections.flatMap((section) => section.items);
}

/** An unfinished template can have blank or repeated options. */
export function getDistinctOptions(item: Item): string[] {
  return [...new Set(item.options?.map((option) => option.trim()))].filter((option) => option !== '');
}
