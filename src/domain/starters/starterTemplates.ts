import type { Language } from '../language';
import type { Template } from '../template/template';
import { SINNHAFT_HANDOVER } from './handover';
import { OPQRST_SECTION, SAMPLER_SECTION, TRAUMA_SECTION } from './historySections';
import { REFUSAL_OF_TRANSPORT } from './refusalOfTransport';
import { RESUSCITATION } from './resuscitation';
import { SNIPPETS } from './snippets';
import { STANDARD_CALL } from './standardCall';
import { localizeStarter, type SectionDefinition, type StarterDefinition } from './starterDefinition';
import { REPEAT_VITAL_SIGNS_SECTION } from './vitalSigns';

function defineBlock(id: string, section: SectionDefinition): StarterDefinition {
  return { id, kind: 'block', name: section.title, sections: [section] };
}

/** The ids are fixed, so that adding the starters again is recognised as a conflict. */
const STARTERS: readonly StarterDefinition[] = [
  STANDARD_CALL,
  RESUSCITATION,
  REFUSAL_OF_TRANSPORT,
  SINNHAFT_HANDOVER,
  defineBlock('a627e849-a8c4-48fb-b0fb-01af9006913d', SAMPLER_SECTION),
  defineBlock('903f3214-0cde-4d80-98a4-629498c02486', OPQRST_SECTION),
  defineBlock('3ecd3602-2c3a-48f4-93d5-93295be35655', TRAUMA_SECTION),
  defineBlock('c38eb834-8e95-410b-9725-c3c3f1a0a041', REPEAT_VITAL_SIGNS_SECTION),
  ...SNIPPETS,
];

export function createStarterTemplates(language: Language, updatedAt: string): Template[] {
  return STARTERS.map((starter) => localizeStarter(starter, language, updatedAt));
}
