import { findPlaceholderIds } from './placeholders';
import { listPlaceholderTargets } from './placeholderUses';
import { getTemplateItems, type Item, type Template } from './template';

export type ItemProblem =
  | { code: 'emptyLabel' | 'noOptions' | 'emptyOption' | 'duplicateOption' | 'minAboveMax' }
  | { code: 'misplacedPlaceholder' }
  | { code: 'unknownPlaceholder'; placeholderId: string };

type SnippetProblem = { code: 'emptySnippet' } | { code: 'unusedVariable'; label: string };

type TemplateProblem =
  | { scope: 'name'; code: 'emptyName' }
  | ({ scope: 'outputPattern' } & SnippetProblem)
  | { scope: 'outputPattern'; code: 'unknownPlaceholder'; placeholderId: string }
  | ({ scope: 'item'; sectionIndex: number; itemIndex: number } & ItemProblem);

/** Lists what is unfinished in a template. None of it prevents saving, exporting or starting a run. */
export function findTemplateProblems(template: Template): TemplateProblem[] {
  const fieldIds = collectFieldIds(template);
  const problems: TemplateProblem[] = [];
  if (isBlank(template.name)) {
    problems.push({ scope: 'name', code: 'emptyName' });
  }
  template.sections.forEach((section, sectionIndex) => {
    section.items.forEach((item, itemIndex) => {
      for (const problem of findItemProblems(item, fieldIds)) {
        problems.push({ scope: 'item', sectionIndex, itemIndex, ...problem });
      }
    });
  });
  return [...problems, ...findPatternProblems(template)];
}

export function findPatternProblems(template: Template): TemplateProblem[] {
  const snippetProblem = template.kind === 'snippet' && findSnippetProblem(template);
  const problems: TemplateProblem[] = snippetProblem ? [{ scope: 'outputPattern', ...snippetProblem }] : [];
  if (template.outputPattern !== '') {
    const knownIds = new Set(listPlaceholderTargets(template).map(({ id }) => id));
    for (const placeholderId of findUnknownPlaceholderIds(template.outputPattern, knownIds)) {
      problems.push({ scope: 'outputPattern', code: 'unknownPlaceholder', placeholderId });
    }
  }
  return problems;
}

export interface ItemAnalysis {
  fieldIds: ReadonlySet<string>;
  /** The number of items with a problem, by section index. */
  unfinishedItemCounts: number[];
}

export function analyzeItems(template: Template): ItemAnalysis {
  const fieldIds = collectFieldIds(template);
  const isUnfinished = (item: Item): boolean => findItemProblems(item, fieldIds).length > 0;
  return {
    fieldIds,
    unfinishedItemCounts: template.sections.map(({ items }) => items.filter(isUnfinished).length),
  };
}

/** A snippet prints only its text, so the value of a variable that the text lacks would be lost. */
export function findSnippetProblem(snippet: Template): SnippetProblem | undefined {
  if (isBlank(snippet.outputPattern)) {
    return { code: 'emptySnippet' };
  }
  const printedIds = new Set(findPlaceholderIds(snippet.outputPattern));
  const unusedItem = getTemplateItems(snippet).find(({ id }) => !printedIds.has(id));
  return unusedItem && { code: 'unusedVariable', label: unusedItem.label };
}

/** Returns the ids of the items that have a value to print, which is all but the findings. */
export function collectFieldIds(template: Template): Set<string> {
  const fields = getTemplateItems(template).filter((item) => item.type !== 'finding');
  return new Set(fields.map((item) => item.id));
}

export function findItemProblems(item: Item, fieldIds: ReadonlySet<string>): ItemProblem[] {
  const problems: ItemProblem[] = [];
  const optionsProblem = findOptionsProblem(item);
  if (isBlank(item.label)) {
    problems.push({ code: 'emptyLabel' });
  }
  if (hasPlaceholder(item.label)) {
    problems.push({ code: 'misplacedPlaceholder' });
  }
  if (optionsProblem) {
    problems.push(optionsProblem);
  }
  if (item.type === 'number' && isMinAboveMax(item)) {
    problems.push({ code: 'minAboveMax' });
  }
  if (item.type === 'finding') {
    for (const placeholderId of findUnknownPlaceholderIds(item.normalText ?? '', fieldIds)) {
      problems.push({ code: 'unknownPlaceholder', placeholderId });
    }
  }
  return problems;
}

export function findOptionsProblem({
  type,
  options = [],
}: Pick<Item, 'type' | 'options'>): ItemProblem | undefined {
  if (type !== 'choice' && type !== 'finding') {
    return undefined;
  }
  if (options.length === 0) {
    return type === 'choice' ? { code: 'noOptions' } : undefined;
  }
  if (options.some(isBlank)) {
    return { code: 'emptyOption' };
  }
  if (options.some(hasPlaceholder)) {
    return { code: 'misplacedPlaceholder' };
  }
  return new Set(options).size < options.length ? { code: 'duplicateOption' } : undefined;
}

export function isMinAboveMax({ min = -Infinity, max = Infinity }: Pick<Item, 'min' | 'max'>): boolean {
  return min > max;
}

export function findUnknownPlaceholderIds(text: string, knownIds: ReadonlySet<string>): string[] {
  return text.includes('{{') ? [...new Set(findPlaceholderIds(text))].filter((id) => !knownIds.has(id)) : [];
}

/** The renderer fills placeholders only in output patterns and normal texts. Elsewhere they print as typed. */
export function hasPlaceholder(text: string): boolean {
  return text.includes('{{') && findPlaceholderIds(text).length > 0;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}
