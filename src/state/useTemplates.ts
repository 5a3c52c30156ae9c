import { queryOptions, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { makeTemplatesDistinct, type TemplateWrite } from '../domain/template/importPlan';
import type { Template } from '../domain/template/template';
import type { Clock } from '../services/device';
import {
  deleteTemplate,
  loadTemplates,
  saveTemplates,
  writeTemplates,
} from '../services/storage/templateRepository';
import { type AppContextValue, useAppContext } from './appContext';

/** An edited template that is being written, or whose write failed. It outlives the editor screen. */
export interface UnsavedEdit {
  template: Template;
  status: 'saving' | 'failed';
}

export interface TemplateActions {
  getTemplates(): Promise<Template[]>;
  /** Stores an edited template. If that fails, the template remains available as an `UnsavedEdit`. */
  saveEdit(template: Template): Promise<void>;
  /** Stores `template` as a new one, with its own id and, if its name is taken, a numbered name. */
  addCopy(template: Template): Promise<void>;
  applyWrites(writes: readonly TemplateWrite[]): Promise<void>;
  removeTemplate(templateId: string): Promise<void>;
}

const TEMPLATES_QUERY_KEY = ['templates'];
const NO_EDITS: UnsavedEdit[] = [];

const unsavedEditsQuery = queryOptions<UnsavedEdit[]>({
  queryKey: ['unsavedTemplateEdits'],
  queryFn: skipToken,
  gcTime: Infinity,
  structuralSharing: false,
});

export function useTemplatesQuery(): UseQueryResult<Template[]> {
  const { database } = useAppContext();
  return useQuery({ queryKey: TEMPLATES_QUERY_KEY, queryFn: () => loadTemplates(database) });
}

export function useUnsavedEdits(): UnsavedEdit[] {
  return useQuery(unsavedEditsQuery).data ?? NO_EDITS;
}

export function useUnsavedEdit(templateId: string): UnsavedEdit | undefined {
  return useUnsavedEdits().find(({ template }) => template.id === templateId);
}

/** Returns the templates as last edited, whether or not that edit is stored yet. Undefined until they are loaded. */
export function useEditedTemplates(): Template[] | undefined {
  const storedTemplates = useTemplatesQuery().data;
  const unsavedEdits = useUnsavedEdits();
  return useMemo(
    () =>
      storedTemplates && unsavedEdits.map(({ template }) => template).reduce(upsertTemplate, storedTemplates),
    [storedTemplates, unsavedEdits],
  );
}

export function useTemplateActions(): TemplateActions {
  const context = useAppContext();
  return useMemo(() => createTemplateActions(context), [context]);
}

/** Returns the current time in the format of `Template.updatedAt`. */
export function getIsoTime(clock: Clock): string {
  return new Date(clock.getTimestamp().wallClockMs).toISOString();
}

function upsertTemplate(templates: readonly Template[], template: Template): Template[] {
  return templates.some(({ id }) => id === template.id)
    ? templates.map((stored) => (stored.id === template.id ? template : stored))
    : [...templates, template];
}

function createTemplateActions({ database, queryClient, services }: AppContextValue): TemplateActions {
  const getTemplates = (): Promise<Template[]> =>
    queryClient.fetchQuery({ queryKey: TEMPLATES_QUERY_KEY, queryFn: () => loadTemplates(database) });
  const reloadTemplates = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: TEMPLATES_QUERY_KEY });
  const getUnsavedEdit = (templateId: string): UnsavedEdit | undefined =>
    queryClient.getQueryData(unsavedEditsQuery.queryKey)?.find(({ template }) => template.id === templateId);

  function setUnsavedEdit(templateId: string, edit: UnsavedEdit | undefined): void {
    queryClient.setQueryData(unsavedEditsQuery.queryKey, (edits = []) => {
      const otherEdits = edits.filter(({ template }) => template.id !== templateId);
      return edit ? [...otherEdits, edit] : otherEdits;
    });
  }

  async function writeEdit(template: Template): Promise<'saved' | 'failed'> {
    try {
      await saveTemplates(database, [template]);
    } catch {
      return 'failed';
    }
    // An autosave updates the cache in place: a reload would parse every template between two keystrokes.
    queryClient.setQueryData<Template[]>(
      TEMPLATES_QUERY_KEY,
      (cached) => cached && upsertTemplate(cached, template),
    );
    return 'saved';
  }

  return {
    getTemplates,
    async saveEdit(template) {
      // A failure stays on screen until a write succeeds.
      setUnsavedEdit(template.id, { template, status: getUnsavedEdit(template.id)?.status ?? 'saving' });
      const status = await writeEdit(template);
      const isLatestEdit = getUnsavedEdit(template.id)?.template === template;
      if (isLatestEdit) {
        setUnsavedEdit(template.id, status === 'failed' ? { template, status } : undefined);
      }
    },
    async addCopy(template) {
      const createId = (): string => services.crypto.createUuid();
      const copy = { ...template, id: createId(), version: 1, updatedAt: getIsoTime(services.clock) };
      await saveTemplates(database, makeTemplatesDistinct([copy], await getTemplates(), createId));
      await reloadTemplates();
    },
    async applyWrites(writes) {
      await writeTemplates(database, writes);
      writes.forEach(
        ({ replacedTemplate }) => replacedTemplate && setUnsavedEdit(replacedTemplate.id, undefined),
      );
      await reloadTemplates();
    },
    async removeTemplate(templateId) {
      await deleteTemplate(database, templateId);
      setUnsavedEdit(templateId, undefined);
      await reloadTemplates();
    },
  };
}
