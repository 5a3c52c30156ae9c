import { renderReport } from '../report/renderReport';
import { renderSnippet } from '../report/renderSnippet';
import type { ReportLabels } from '../report/reportLabels';
import { createRun, type ItemValue } from '../run/run';
import { getTemplateItems, type Item, type ScoreInput, type Template } from './template';

export interface SampleOptions {
  findingStatus: 'confirmed' | 'deviant';
  /** Fills text fields, and the detail of a deviant finding without options. */
  sampleText: string;
}

const SAMPLE_TIME = '14:30';
const SAMPLE_NUMBER = 12;
const SAMPLE_SCORE_INPUTS: Record<ScoreInput, number> = {
  respiratoryRate: 16,
  spo2: 97,
  systolicPressure: 120,
  pulse: 80,
  temperature: 36.8,
  heightCm: 175,
  weightKg: 75,
  cigarettesPerDay: 10,
  smokingYears: 20,
};

function getSampleNumber({ scoreInput, min = -Infinity, max = Infinity }: Item): number {
  return Math.min(Math.max(scoreInput ? SAMPLE_SCORE_INPUTS[scoreInput] : SAMPLE_NUMBER, min), max);
}

function createSampleValue(item: Item, { findingStatus, sampleText }: SampleOptions): ItemValue {
  switch (item.type) {
    case 'finding':
      return { status: findingStatus, detail: item.options?.[0] ?? sampleText };
    case 'text':
      return { value: sampleText };
    case 'number':
      return { value: String(getSampleNumber(item)) };
    case 'choice':
      return { value: item.options?.slice(0, item.multi ? 2 : 1) };
    case 'time':
      return { value: SAMPLE_TIME };
    case 'variable':
      return { value: `[${item.label.trim() || sampleText}]` };
  }
}

/** Renders `template` as a run would, with every section on and a sample value in every item. */
export function renderSampleReport(template: Template, options: SampleOptions, labels: ReportLabels): string {
  const run = {
    ...createRun('sample', template, labels.language),
    values: Object.fromEntries(
      getTemplateItems(template).map((item) => [item.id, createSampleValue(item, options)]),
    ),
    enabledBlocks: template.sections.filter(({ optional }) => optional).map(({ id }) => id),
  };
  return template.kind === 'snippet' ? renderSnippet(template, run) : renderReport(run, labels);
}
