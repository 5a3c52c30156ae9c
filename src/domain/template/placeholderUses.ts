import { produce } from 'immer';
import { findPlaceholderIds, formatPlaceholder, replacePlaceholders } from './placeholders';
import { getTemplateItems, type Template } from './template';

export interface PlaceholderTarget {
  id: string;
  label: string;
  kind: 'variable' | 'section' | 'field';
}

/** Lists what a placeholder in an output pattern can print: variables, then sections, then the other fields. */
export function listPlaceholderTargets(template: Pick<Template, 'kind' | 'sections'>): PlaceholderTarget[] {
  const fields = getTemplateItems(template)
    .filter(({ type }) => type !== 'finding')
    .map(({ id, label, type }): PlaceholderTarget => ({
      id,
      label,
      kind: type === 'variable' ? type : 'field',
    }));
  const fieldIds = new Set(fields.map(({ id }) => id));
  const sections = (template.kind === 'snippet' ? [] : template.sections)
    .filter(({ id }) => !fieldIds.has(id))
    .map(({ id, title }): PlaceholderTarget => ({ id, label: title, kind: 'section' }));
  const targets = [
    ...fields.filter(({ kind }) => kind === 'variable'),
    ...sections,
    ...fields.filter(({ kind }) => kind === 'field'),
  ];
  // A hand-written id with a brace, a line feed or an outer space cannot be written as a placeholder.
  return targets.filter(({ id }) => !/[{}\n]|^\s|\s$/.test(id));
}

/** Rewrites the placeholders of the output pattern and of every normal text. `newIds` is keyed by the old id. */
export function renamePlaceholders(template: Template, newIds: ReadonlyMap<string, string>): Template {
  const isAffected = (text: string): boolean =>
    text.includes('{{') && findPlaceholderIds(text).some((id) => (newIds.get(id) ?? id) !== id);
  const rewriteText = (text: string): string =>
    replacePlaceholders(text, (id) => formatPlaceholder(newIds.get(id) ?? id));

  // Reading from `template` spares immer a proxy for each unaffected item.
  return produce(template, (draft) => {
    if (isAffected(template.outputPattern)) {
      draft.outputPattern = rewriteText(template.outputPattern);
    }
    template.sections.forEach((section, sectionIndex) => {
      section.items.forEach(({ normalText = '' }, itemIndex) => {
        const draftItem = isAffected(normalText) && draft.sections[sectionIndex]?.items[itemIndex];
        if (draftItem) {
          draftItem.normalText = rewriteText(normalText);
        }
      });
    });
  });
}

export interface TextSelection {
  start: number;
  end: number;
}

/**
 * Replaces `selection`, or appends to `text` without one. A cursor inside a placeholder counts as behind it.
 * A section starts a paragraph of its own.
 */
export function insertPlaceholder(
  text: string,
  selection: TextSelection | undefined,
  target: PlaceholderTarget,
): { text: string; cursorIndex: number } {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const before = text.slice(0, skipPlaceholder(text, start));
  const needsParagraphBreak = target.kind === 'section' && before !== '' && !before.endsWith('\n');
  const head = `${before}${needsParagraphBreak ? '\n\n' : ''}${formatPlaceholder(target.id)}`;
  return { text: head + text.slice(skipPlaceholder(text, end)), cursorIndex: head.length };
}

/** Returns the end of the placeholder that `index` is inside, or else `index`. */
function skipPlaceholder(text: string, index: number): number {
  const openIndex = text.lastIndexOf('{{', index - 1);
  const closeIndex = text.indexOf('}}', openIndex);
  return openIndex !== -1 && openIndex < index && closeIndex !== -1 ? Math.max(index, closeIndex + 2) : index;
}
