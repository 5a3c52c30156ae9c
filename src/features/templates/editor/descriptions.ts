import type { TFunction } from 'i18next';
import { formatPlaceholder } from '../../../domain/template/placeholders';
import type { Item, Section } from '../../../domain/template/template';
import type { ItemProblem } from '../../../domain/template/templateProblems';

export function describeItemProblem(problem: ItemProblem, t: TFunction<'editor'>): string {
  const message = t(`problems.${problem.code}`);
  return problem.code === 'unknownPlaceholder'
    ? `${message} ${formatPlaceholder(problem.placeholderId)}`
    : message;
}

/** Returns the type and the main property of `item`, such as "Number · mmHg". */
export function describeItem(item: Item, t: TFunction<'editor'>): string {
  const detailsByType: Partial<Record<Item['type'], string>> = {
    finding: item.normalText,
    number: item.unit,
    choice: item.options?.join(', '),
  };
  const parts = [t(`itemTypes.${item.type}`), item.required && t('item.required'), detailsByType[item.type]];
  return parts.filter(Boolean).join(' · ');
}

export function getSectionTitle(section: Section, t: TFunction<'editor'>): string {
  return section.title.trim() || t('section.untitled');
}

export function describeSection(section: Section, t: TFunction<'editor'>): string {
  const itemCount = t('section.itemCount', { count: section.items.length });
  return section.optional ? `${itemCount} · ${t('section.optional')}` : itemCount;
}
