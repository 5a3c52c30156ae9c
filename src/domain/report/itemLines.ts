import { formatFieldValue } from '../run/fieldValue';
import { getEnabledSections, type Run } from '../run/run';
import { replacePlaceholders } from '../template/placeholders';
import type { Item, Section } from '../template/template';
import type { ReportLabels } from './reportLabels';

type ResolvePlaceholder = (id: string) => string;

function prependLabel(item: Item, text: string): string {
  const label = item.label.trim();
  if (label === '') {
    return text;
  }
  return label.endsWith(':') ? `${label} ${text}` : `${label}: ${text}`;
}

export function formatFieldLine(item: Item, valueText: string): string {
  return prependLabel(item, item.type === 'number' && item.unit ? `${valueText} ${item.unit}` : valueText);
}

export function formatDeviantLine(item: Item, detail: string | undefined, labels: ReportLabels): string {
  return prependLabel(item, detail?.trim() || labels.finding.deviant);
}

export function formatConfirmedLine(
  item: Item,
  resolvePlaceholder: ResolvePlaceholder,
  labels: ReportLabels,
): string {
  const normalText = replacePlaceholders(item.normalText ?? '', resolvePlaceholder).trim();
  return normalText || prependLabel(item, labels.finding.normal);
}

/** Returns the printable value of each valid, non-empty field and variable in `sections`, by item id. */
export function collectFieldTexts(
  run: Pick<Run, 'values' | 'language'>,
  sections: readonly Section[],
): Map<string, string> {
  const fieldTexts = new Map<string, string>();
  for (const section of sections) {
    for (const item of section.items) {
      const text = item.type !== 'finding' && formatFieldValue(item, run.values[item.id], run.language);
      if (text) {
        fieldTexts.set(item.id, text);
      }
    }
  }
  return fieldTexts;
}

/** Returns the line that confirming `finding` prints, whatever its status is now. */
export function previewConfirmedLine(run: Run, finding: Item, labels: ReportLabels): string {
  return formatConfirmedLine(
    finding,
    (id) => collectFieldTexts(run, getEnabledSections(run)).get(id) ?? '',
    labels,
  );
}
