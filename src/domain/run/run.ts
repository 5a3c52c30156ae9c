import type { Language } from '../language';
import type { MedicationInsert } from '../medication/medicationInsert';
import type { ScoreInsert } from '../scores/scoreInsert';
import type { Section, Template } from '../template/template';

export type FindingStatus = 'confirmed' | 'deviant' | 'none';

export interface ItemValue {
  status?: FindingStatus;
  detail?: string;
  /** The selected options of a choice; for every other field, numbers included, the text as typed. */
  value?: string | string[];
}

export interface InsertBase {
  id: string;
  /** Without it, a score prints at the end, and medication in the first section that takes medication. */
  sectionId?: string;
}

export type Insert = ScoreInsert | MedicationInsert;

/** One report in progress. It holds patient data and exists in memory only. */
export interface Run {
  id: string;
  /** An immutable snapshot, so editing or deleting the stored template does not affect the run. */
  template: Template;
  /** Copies of the stored blocks that were added, with ids that are unique within the run. */
  addedBlocks: Template[];
  language: Language;
  values: Record<string, ItemValue>;
  /** Ids of the optional sections that are switched on. */
  enabledBlocks: string[];
  inserts: Insert[];
}

/** The part of a run that recording a value leaves unchanged. */
export type RunStructure = Omit<Run, 'values'>;

export function createRun(id: string, template: Template, appLanguage: Language): Run {
  return {
    id,
    template,
    addedBlocks: [],
    language: template.language ?? appLanguage,
    values: {},
    enabledBlocks: [],
    inserts: [],
  };
}

export function getRunSections(run: Pick<Run, 'template' | 'addedBlocks'>): Section[] {
  return [run.template, ...run.addedBlocks].flatMap((template) => template.sections);
}

export function isSectionEnabled(run: Pick<Run, 'enabledBlocks'>, section: Section): boolean {
  return !section.optional || run.enabledBlocks.includes(section.id);
}

export function getEnabledSections(run: Pick<Run, 'template' | 'addedBlocks' | 'enabledBlocks'>): Section[] {
  return getRunSections(run).filter((section) => isSectionEnabled(run, section));
}

export function getFieldText(itemValue: ItemValue | undefined): string {
  return typeof itemValue?.value === 'string' ? itemValue.value : '';
}

export function getSelectedOptions(itemValue: ItemValue | undefined): string[] {
  return Array.isArray(itemValue?.value) ? itemValue.value : [];
}
