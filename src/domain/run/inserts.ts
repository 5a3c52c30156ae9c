import { produce } from 'immer';
import type { Section } from '../template/template';
import { getEnabledSections, type Insert, type Run } from './run';

/** Replaces the insert with the same id, or appends `insert`. */
export function upsertInsert(run: Run, insert: Insert): Run {
  const index = run.inserts.findIndex(({ id }) => id === insert.id);
  return produce(run, (draft) => {
    draft.inserts[index === -1 ? run.inserts.length : index] = insert;
  });
}

export function removeInsert(run: Run, insertId: string): Run {
  return { ...run, inserts: run.inserts.filter(({ id }) => id !== insertId) };
}

/** A score stays with its own section: under another one it would describe values that it did not use. */
function findInsertSection(insert: Insert, sections: readonly Section[]): Section | undefined {
  if (insert.sectionId !== undefined || insert.kind === 'score') {
    return sections.find((section) => section.id === insert.sectionId);
  }
  return sections.find((section) => section.insertSources?.includes('medication'));
}

/** Inserts by section id. Those under the key `undefined` belong at the end of the report. */
export type InsertsBySection = Map<string | undefined, Insert[]>;

export function groupInsertsBySection(run: Run): InsertsBySection {
  const enabledSections = getEnabledSections(run);
  const groups: InsertsBySection = new Map();
  for (const insert of run.inserts) {
    const sectionId = findInsertSection(insert, enabledSections)?.id;
    groups.set(sectionId, [...(groups.get(sectionId) ?? []), insert]);
  }
  return groups;
}

/** Returns the section that shows each insert. Editing the content of an insert does not change the result. */
export function getSectionIdsByInsertId(run: Run): Map<string, string | undefined> {
  const enabledSections = getEnabledSections(run);
  return new Map(run.inserts.map((insert) => [insert.id, findInsertSection(insert, enabledSections)?.id]));
}
