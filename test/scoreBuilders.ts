import type { Run } from '../src/domain/run/run';
import type { ScoreInsert } from '../src/domain/scores/scoreInsert';
import type { Item, ScoreInput, Section } from '../src/domain/template/template';
import { buildSection } from './builders';

/** On air and alert, these give a NEWS2 of 6. */
const VITAL_SIGN_TEXTS = {
  respiratoryRate: '22',
  spo2: '95',
  systolicPressure: '105',
  pulse: '115',
  temperature: '37.0',
};
const VITAL_SIGNS = Object.keys(VITAL_SIGN_TEXTS) as ScoreInput[];

/** The item's id is `<prefix>.<scoreInput>`. */
export function buildScoreItem(prefix: string, scoreInput: ScoreInput, overrides: Partial<Item> = {}): Item {
  const id = `${prefix}.${scoreInput}`;
  return { id, type: 'number', label: id, scoreInput, ...overrides };
}

export function buildVitalsSection(id: string, overrides: Partial<Section> = {}): Section {
  const items = VITAL_SIGNS.map((scoreInput) => buildScoreItem(id, scoreInput));
  return buildSection({ id, title: id, insertSources: ['news2'], items, ...overrides });
}

export function buildVitalsValues(
  sectionId: string,
  overrides: Partial<typeof VITAL_SIGN_TEXTS> = {},
): Run['values'] {
  const texts = Object.entries({ ...VITAL_SIGN_TEXTS, ...overrides });
  return Object.fromEntries(texts.map(([scoreInput, value]) => [`${sectionId}.${scoreInput}`, { value }]));
}

/** Links to the fields of `buildVitalsSection(sectionId)`, on air and alert. */
export function buildNews2Insert(sectionId: string): ScoreInsert {
  return {
    id: `${sectionId}.news2`,
    kind: 'score',
    tool: 'news2',
    sectionId,
    inputs: { texts: {}, choices: { hasSupplementalOxygen: false, consciousness: 'alert' } },
    links: Object.fromEntries(VITAL_SIGNS.map((scoreInput) => [scoreInput, `${sectionId}.${scoreInput}`])),
  };
}

/** Prints "LAMS: 4/5". */
export function buildLamsInsert(overrides: Partial<ScoreInsert> = {}): ScoreInsert {
  const choices = { facialDroop: 1, armDrift: 2, grip: 1 };
  return { id: 'lams', kind: 'score', tool: 'lams', inputs: { texts: {}, choices }, links: {}, ...overrides };
}
