import type { Template } from './template';
import { collectNames, normalizeName, reserveCopyName } from './templateNames';

/** A template to store, and the stored template whose place it takes. */
export interface TemplateWrite {
  template: Template;
  replacedTemplate?: Template;
}

export type ConflictResolution = 'replace' | 'keepBoth' | 'skip';

/** From the strongest match to the weakest. A template without a name matches by id only. */
const MATCH_KEY_GETTERS: readonly ((template: Template) => string)[] = [
  ({ id }) => id,
  ({ kind, name }) => normalizeName(name) && `${kind}:${normalizeName(name)}`,
  ({ name }) => normalizeName(name),
];

/** Pairs each incoming template with the stored one of the same id or name. No template is in two pairs. */
export function matchStoredTemplates(
  incomingTemplates: readonly Template[],
  storedTemplates: readonly Template[],
): TemplateWrite[] {
  const writes = incomingTemplates.map((template): TemplateWrite => ({ template }));
  const unmatchedTemplates = new Set(storedTemplates);
  for (const getMatchKey of MATCH_KEY_GETTERS) {
    const storedByKey = new Map([...unmatchedTemplates].map((stored) => [getMatchKey(stored), stored]));
    storedByKey.delete('');
    for (const write of writes.filter(({ replacedTemplate }) => !replacedTemplate)) {
      const stored = storedByKey.get(getMatchKey(write.template));
      if (stored && unmatchedTemplates.delete(stored)) {
        write.replacedTemplate = stored;
      }
    }
  }
  return writes;
}

/** Gives a new id or a numbered name to each of `templates` whose own belongs to a stored template. */
export function makeTemplatesDistinct(
  templates: readonly Template[],
  storedTemplates: readonly Template[],
  createId: () => string,
): Template[] {
  const storedIds = new Set(storedTemplates.map(({ id }) => id));
  const storedNames = collectNames(storedTemplates);
  const usedNames = collectNames([...storedTemplates, ...templates]);
  return templates.map((template) => ({
    ...template,
    id: storedIds.has(template.id) ? createId() : template.id,
    name: storedNames.has(normalizeName(template.name))
      ? reserveCopyName(usedNames, template.name)
      : template.name,
  }));
}

export function planImport(
  incomingTemplates: readonly Template[],
  storedTemplates: readonly Template[],
  resolution: ConflictResolution,
  createId: () => string,
): TemplateWrite[] {
  switch (resolution) {
    case 'replace':
      return matchStoredTemplates(incomingTemplates, storedTemplates);
    case 'skip':
      return matchStoredTemplates(incomingTemplates, storedTemplates).filter(
        (write) => !write.replacedTemplate,
      );
    case 'keepBoth':
      return makeTemplatesDistinct(incomingTemplates, storedTemplates, createId).map((template) => ({
        template,
      }));
  }
}

/** Leaves out each of `templates` that is stored already and differs at most in `updatedAt`. */
export function omitUnchangedTemplates(
  templates: readonly Template[],
  storedTemplates: readonly Template[],
): Template[] {
  return templates.filter((template) => {
    const stored = storedTemplates.find(({ id }) => id === template.id);
    return !stored || JSON.stringify(stored) !== JSON.stringify({ ...template, updatedAt: stored.updatedAt });
  });
}
