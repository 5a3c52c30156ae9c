import type { Language } from '../language';
import type { Item, Section, Template } from '../template/template';

/** German, then English. A plain string is the same in both languages. */
type LocalizedText = string | readonly [german: string, english: string];

export interface ItemDefinition extends Omit<Item, 'id' | 'label' | 'normalText' | 'options'> {
  id: LocalizedText;
  label: LocalizedText;
  normalText?: LocalizedText;
  options?: readonly LocalizedText[];
}

export interface SectionDefinition extends Pick<Section, 'insertSources'> {
  id: LocalizedText;
  title: LocalizedText;
  shortTitle?: LocalizedText;
  optional?: boolean;
  items: readonly ItemDefinition[];
}

export interface StarterDefinition extends Pick<Template, 'id' | 'kind'> {
  name: LocalizedText;
  outputPattern?: LocalizedText;
  sections: readonly SectionDefinition[];
}

function localizeText(text: LocalizedText, language: Language): string {
  if (typeof text === 'string') {
    return text;
  }
  const [german, english] = text;
  return language === 'de' ? german : english;
}

function localizeItem(
  { id, type, label, normalText, options, ...properties }: ItemDefinition,
  language: Language,
): Item {
  return {
    id: localizeText(id, language),
    type,
    label: localizeText(label, language),
    ...(normalText && { normalText: localizeText(normalText, language) }),
    ...(options && { options: options.map((option) => localizeText(option, language)) }),
    ...properties,
  };
}

function localizeSection(
  { id, title, shortTitle, items, ...properties }: SectionDefinition,
  language: Language,
): Section {
  return {
    id: localizeText(id, language),
    title: localizeText(title, language),
    ...(shortTitle && { shortTitle: localizeText(shortTitle, language) }),
    optional: false,
    ...properties,
    items: items.map((item) => localizeItem(item, language)),
  };
}

export function localizeStarter(starter: StarterDefinition, language: Language, updatedAt: string): Template {
  return {
    id: starter.id,
    kind: starter.kind,
    name: localizeText(starter.name, language),
    version: 1,
    language,
    sections: starter.sections.map((section) => localizeSection(section, language)),
    outputPattern: localizeText(starter.outputPattern ?? '', language),
    updatedAt,
  };
}
