import { groupInsertsBySection, type InsertsBySection } from '../run/inserts';
import { isSectionEnabled, type Run } from '../run/run';
import { findPlaceholderIds } from '../template/placeholders';
import type { Item, Section, Template } from '../template/template';
import { formatInsertLines } from './insertLines';
import { collectFieldTexts, formatConfirmedLine, formatDeviantLine, formatFieldLine } from './itemLines';
import { fillOutputPattern } from './outputPattern';
import type { ReportLabels } from './reportLabels';

interface RunScope {
  run: Run;
  labels: ReportLabels;
  insertsBySection: InsertsBySection;
}

/** The protocol or one added block. Placeholders reach only the fields of their own template. */
interface TemplateScope extends RunScope {
  getFieldText: (id: string) => string;
  /** The fields that a placeholder prints, and that are therefore not printed again. */
  placeholderIds: Set<string>;
}

/** Returns the report text, with LF line endings. */
export function renderReport(run: Run, labels: ReportLabels): string {
  const scope = { run, labels, insertsBySection: groupInsertsBySection(run) };
  const paragraphs = [
    ...[run.template, ...run.addedBlocks].flatMap((template) => renderTemplate(template, scope)),
    formatInsertLines(scope.insertsBySection.get(undefined), run, labels).join('\n'),
  ];
  return normalizeLineEndings(paragraphs.filter((paragraph) => paragraph !== '').join('\n\n'));
}

/** Returns the filled output pattern, followed by each section that the pattern does not print. */
function renderTemplate(template: Template, runScope: RunScope): string[] {
  const { run } = runScope;
  const sections = template.sections.filter((section) => isSectionEnabled(run, section));
  const fieldTexts = collectFieldTexts(run, sections);
  const patternIds = new Set(findPlaceholderIds(template.outputPattern));
  const placeholderIds = new Set([...patternIds, ...collectNormalTextIds(sections, run)]);
  const scope = { ...runScope, placeholderIds, getFieldText: (id: string) => fieldTexts.get(id) ?? '' };

  const sectionTexts = new Map(sections.map((section) => [section.id, renderSection(section, scope)]));
  if (fieldTexts.size === 0 && [...sectionTexts.values()].every((text) => text === '')) {
    return [];
  }

  const patternText = fillOutputPattern(
    template.outputPattern,
    (id) => fieldTexts.get(id) ?? sectionTexts.get(id) ?? '',
  );
  // Where a field and a section share an id, the placeholder prints the field.
  const remainingSections = [...sectionTexts].filter(([id]) => !patternIds.has(id) || fieldTexts.has(id));
  return [patternText, ...remainingSections.map(([, text]) => text)];
}

/** Returns the ids of the placeholders in the normal texts that are printed. */
function collectNormalTextIds(sections: readonly Section[], run: Run): string[] {
  const ids: string[] = [];
  for (const section of sections) {
    for (const item of section.items) {
      if (
        item.type === 'finding' &&
        item.normalText?.includes('{{') &&
        run.values[item.id]?.status === 'confirmed'
      ) {
        ids.push(...findPlaceholderIds(item.normalText));
      }
    }
  }
  return ids;
}

function renderSection(section: Section, scope: TemplateScope): string {
  const itemLines = section.items.map((item) => renderItem(item, scope)).filter(Boolean);
  const insertLines = formatInsertLines(scope.insertsBySection.get(section.id), scope.run, scope.labels);
  const body = itemLines.concat(insertLines).join('\n');
  const title = section.title.trim();
  return body !== '' && title !== '' ? `${title}\n${body}` : body;
}

/** Returns '' for an item that prints no line. */
function renderItem(item: Item, scope: TemplateScope): string {
  if (item.type !== 'finding') {
    const valueText = scope.getFieldText(item.id);
    return valueText === '' || scope.placeholderIds.has(item.id) ? '' : formatFieldLine(item, valueText);
  }
  const itemValue = scope.run.values[item.id];
  switch (itemValue?.status) {
    case 'confirmed':
      return formatConfirmedLine(item, scope.getFieldText, scope.labels);
    case 'deviant':
      return formatDeviantLine(item, itemValue.detail, scope.labels);
    default:
      return '';
  }
}

/** Pasted text and imported templates can hold CR. */
function normalizeLineEndings(text: string): string {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}
