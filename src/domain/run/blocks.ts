import { formatPlaceholder, replacePlaceholders } from '../template/placeholders';
import type { Section, Template } from '../template/template';
import type { Run } from './run';

export function scopeId(id: string, scope: string): string {
  return `${id}@${scope}`;
}

/** Returns a copy whose section ids, item ids and placeholders end in `scope`, so that it has values of its own. */
export function scopeTemplateIds(template: Template, scope: string): Template {
  const scopeText = (text: string): string =>
    replacePlaceholders(text, (id) => formatPlaceholder(scopeId(id, scope)));
  return {
    ...template,
    outputPattern: scopeText(template.outputPattern),
    sections: template.sections.map((section) => ({
      ...section,
      id: scopeId(section.id, scope),
      items: section.items.map((item) => ({
        ...item,
        id: scopeId(item.id, scope),
        normalText: item.normalText && scopeText(item.normalText),
      })),
    })),
  };
}

function appendCopyNumber(section: Section, copyNumber: number): Section {
  if (copyNumber === 1) {
    return section;
  }
  return {
    ...section,
    title: section.title && `${section.title} (${copyNumber})`,
    shortTitle: section.shortTitle && `${section.shortTitle} ${copyNumber}`,
  };
}

/** Adds a copy of `block`, switched on. From the second copy, its titles are numbered. */
export function addBlock(run: Run, block: Template, copyId: string): Run {
  const copyNumber = run.addedBlocks.filter(({ id }) => id === block.id).length + 1;
  const copy = scopeTemplateIds(block, copyId);
  const sections = copy.sections.map((section) => ({
    ...appendCopyNumber(section, copyNumber),
    optional: true,
  }));
  return {
    ...run,
    addedBlocks: [...run.addedBlocks, { ...copy, sections }],
    enabledBlocks: [...run.enabledBlocks, ...sections.map(({ id }) => id)],
  };
}

/** The section's values are kept while it is switched off. */
export function setBlockEnabled(run: Run, sectionId: string, isEnabled: boolean): Run {
  const otherIds = run.enabledBlocks.filter((id) => id !== sectionId);
  return { ...run, enabledBlocks: isEnabled ? [...otherIds, sectionId] : otherIds };
}
