import type { Item, Section } from '../template/template';
import { getRunSections, isSectionEnabled, type RunStructure } from './run';

export interface ItemsRow {
  kind: 'items';
  section: Section;
  /** One item, or two numbers side by side. */
  items: [Item] | [Item, Item];
  isFirst: boolean;
  isLast: boolean;
  hasDivider: boolean;
}

/** One row of the virtualised form. An `inserts` row without a section is at the end of the report. */
export type FormRow = { key: string } & (
  | { kind: 'header'; section: Section }
  | ItemsRow
  | { kind: 'inserts'; section: Section | undefined; insertIds: string[] }
);

function pairNumberItems(items: readonly Item[], canPair: boolean): ItemsRow['items'][] {
  const groups: ItemsRow['items'][] = [];
  for (const item of items) {
    const previousGroup = groups.at(-1);
    if (
      canPair &&
      item.type === 'number' &&
      previousGroup?.length === 1 &&
      previousGroup[0].type === 'number'
    ) {
      previousGroup.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

function buildItemRows(section: Section, canPairNumbers: boolean): FormRow[] {
  return pairNumberItems(section.items, canPairNumbers).map((items, index, groups) => ({
    kind: 'items',
    key: `items:${items[0].id}`,
    section,
    items,
    isFirst: index === 0,
    isLast: index === groups.length - 1,
    hasDivider: index > 0 && (items[0].type === 'finding' || groups[index - 1]?.[0].type === 'finding'),
  }));
}

/** The rows hold neither values nor the content of inserts, so editing those never rebuilds the list. */
export function buildFormRows(
  run: Omit<RunStructure, 'inserts'>,
  sectionIdsByInsertId: ReadonlyMap<string, string | undefined>,
  canPairNumbers: boolean,
): FormRow[] {
  const getInsertIds = (sectionId: string | undefined): string[] =>
    [...sectionIdsByInsertId.keys()].filter((insertId) => sectionIdsByInsertId.get(insertId) === sectionId);
  const rows: FormRow[] = [];
  for (const section of getRunSections(run)) {
    rows.push({ kind: 'header', key: `header:${section.id}`, section });
    if (!isSectionEnabled(run, section)) {
      continue;
    }
    rows.push(...buildItemRows(section, canPairNumbers));
    const insertIds = getInsertIds(section.id);
    if (insertIds.length > 0 || section.insertSources?.length) {
      rows.push({ kind: 'inserts', key: `inserts:${section.id}`, section, insertIds });
    }
  }
  const endInsertIds = getInsertIds(undefined);
  if (endInsertIds.length > 0) {
    rows.push({ kind: 'inserts', key: 'inserts', section: undefined, insertIds: endInsertIds });
  }
  return rows;
}

export function findHeaderRowIndex(rows: readonly FormRow[], sectionId: string): number {
  return rows.findIndex((row) => row.kind === 'header' && row.section.id === sectionId);
}

/** Returns the index of the row with the item or insert `id` or, failing that, the section `id`; else -1. */
export function findRowIndex(rows: readonly FormRow[], id: string): number {
  const index = rows.findIndex(
    (row) =>
      (row.kind === 'items' && row.items.some((item) => item.id === id)) ||
      (row.kind === 'inserts' && row.insertIds.includes(id)),
  );
  return index === -1 ? findHeaderRowIndex(rows, id) : index;
}

const SINGLE_LINE_TYPES: readonly Item['type'][] = ['number', 'time', 'variable'];

/** Returns the item that the keyboard's Next key leads to: a single-line field that follows directly. */
export function findNextSingleLineItem(section: Section, item: Item): Item | undefined {
  const nextItem = section.items[section.items.indexOf(item) + 1];
  return nextItem && SINGLE_LINE_TYPES.includes(nextItem.type) ? nextItem : undefined;
}
