import { produce } from 'immer';
import { findPlaceholderIds, formatPlaceholder } from './placeholders';
import { listPlaceholderTargets, renamePlaceholders } from './placeholderUses';
import { collectIds, createSlug, reserveId } from './readableIds';
import { getTemplateItems, type InsertSource, type Section, type Template } from './template';
import { assignChanges, moveElement } from './templateEdits';
import { collectFieldIds } from './templateProblems';

export type SectionChanges = Partial<Pick<Section, 'shortTitle' | 'optional' | 'insertSources'>>;

export function addSection(template: Template): Template {
  const id = reserveId(collectIds(template), 'section');
  return { ...template, sections: [...template.sections, { id, title: '', optional: false, items: [] }] };
}

export function updateSection(template: Template, sectionIndex: number, changes: SectionChanges): Template {
  return produce(template, (draft) => assignChanges(draft.sections[sectionIndex], changes));
}

export function toggleInsertSource(template: Template, sectionIndex: number, source: InsertSource): Template {
  const sources = template.sections[sectionIndex]?.insertSources ?? [];
  const toggledSources = sources.includes(source)
    ? sources.filter((other) => other !== source)
    : [...sources, source];
  return updateSection(template, sectionIndex, {
    insertSources: toggledSources.length > 0 ? toggledSources : undefined,
  });
}

/** Sets the title, derives the id from it and updates the placeholders that print the section. */
export function renameSection(template: Template, sectionIndex: number, title: string): Template {
  const section = template.sections[sectionIndex];
  if (!section || section.title === title) {
    return template;
  }
  const usedIds = collectIds(template, section);
  const id = reserveId(usedIds, createSlug(title) || section.id);
  const renamed = produce(template, (draft) => assignChanges(draft.sections[sectionIndex], { id, title }));
  // Where a field has the same id, the placeholders print the field.
  return collectFieldIds(template).has(section.id)
    ? renamed
    : renamePlaceholders(renamed, new Map([[section.id, id]]));
}

export function moveSection(template: Template, fromIndex: number, toIndex: number): Template {
  return { ...template, sections: moveElement(template.sections, fromIndex, toIndex) };
}

export function removeSection(template: Template, sectionIndex: number): Template {
  return { ...template, sections: template.sections.toSpliced(sectionIndex, 1) };
}

/** Returns `source` with ids that are free in `target`, and with placeholders that follow those ids. */
function copyWithFreeIds(source: Template, target: Template): Template {
  const usedIds = collectIds(target);
  const newSectionIds = new Map<string, string>();
  const newFieldIds = new Map<string, string>();
  const sections = source.sections.map((section) => {
    const items = section.items.map((item) => {
      const id = reserveId(usedIds, item.id);
      if (item.type !== 'finding') {
        newFieldIds.set(item.id, id);
      }
      return { ...item, id };
    });
    const id = reserveId(usedIds, section.id);
    newSectionIds.set(section.id, id);
    return { ...section, id, items };
  });
  return renamePlaceholders({ ...source, sections }, new Map([...newSectionIds, ...newFieldIds]));
}

export function duplicateSection(template: Template, sectionIndex: number): Template {
  const source = { ...template, sections: template.sections.slice(sectionIndex, sectionIndex + 1) };
  const { sections } = copyWithFreeIds(source, template);
  return { ...template, sections: template.sections.toSpliced(sectionIndex + 1, 0, ...sections) };
}

/** Appends a copy of the sections of `block` and of its output pattern. */
export function insertBlock(template: Template, block: Template): Template {
  const copy = copyWithFreeIds(block, template);
  const sections = [...template.sections, ...copy.sections];
  if (copy.outputPattern.trim() === '') {
    return { ...template, sections };
  }
  // A pattern prints first, so the existing sections join it to stay ahead of the block.
  const printedIds = new Set(findPlaceholderIds(template.outputPattern));
  const sectionPlaceholders = listPlaceholderTargets(template)
    .filter(({ kind, id }) => kind === 'section' && !printedIds.has(id))
    .map(({ id }) => formatPlaceholder(id));
  const paragraphs = [template.outputPattern, ...sectionPlaceholders, copy.outputPattern];
  return { ...template, sections, outputPattern: paragraphs.filter(Boolean).join('\n\n') };
}

/** Returns a block with `section` and the fields of other sections that its normal texts print. */
export function createBlockFromSection(template: Template, section: Section): Template {
  const printedIds = new Set(section.items.flatMap((item) => findPlaceholderIds(item.normalText ?? '')));
  const outsideFields = getTemplateItems(template).filter(
    (item) => item.type !== 'finding' && printedIds.has(item.id) && !section.items.includes(item),
  );
  return {
    ...template,
    kind: 'block',
    name: section.title.trim() || template.name,
    sections: [{ ...section, optional: false, items: [...section.items, ...outsideFields] }],
    outputPattern: '',
  };
}
