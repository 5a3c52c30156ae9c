import { createRun, type Run } from '../src/domain/run/run';
import type { Item, Section, Template } from '../src/domain/template/template';

export function buildFinding(overrides: Partial<Item> = {}): Item {
  return { id: 'pupils', type: 'finding', label: 'Pupils', normalText: 'Pupils equal', ...overrides };
}

export function buildNumberItem(overrides: Partial<Item> = {}): Item {
  return { id: 'pulse', type: 'number', label: 'Pulse', unit: '/min', min: 0, max: 300, ...overrides };
}

export function buildTextItem(overrides: Partial<Item> = {}): Item {
  return { id: 'notes', type: 'text', label: 'Notes', ...overrides };
}

export function buildSection(overrides: Partial<Section> = {}): Section {
  return { id: 'exam', title: 'Exam', optional: false, items: [], ...overrides };
}

/** `items` is a shorthand for one section, titled "Exam", with those items. */
export function buildTemplate({
  items = [buildFinding()],
  ...overrides
}: Partial<Template> & { items?: Item[] } = {}): Template {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    kind: 'protocol',
    name: 'Test protocol',
    version: 1,
    sections: [buildSection({ items })],
    outputPattern: '',
    updatedAt: '2027-01-04T10:00:00.000Z',
    ...overrides,
  };
}

export function buildRun({ template = buildTemplate(), ...overrides }: Partial<Run> = {}): Run {
  return { ...createRun('run-1', template, 'en'), ...overrides };
}
