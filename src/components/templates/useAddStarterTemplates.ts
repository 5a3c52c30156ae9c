import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStarterTemplates } from '../../domain/starters/starterTemplates';
import { omitUnchangedTemplates } from '../../domain/template/importPlan';
import { useServices } from '../../state/appContext';
import { useLanguage } from '../../state/useLanguage';
import { getIsoTime, useTemplatesQuery } from '../../state/useTemplates';
import { useToast } from '../../ui/Toast';
import { useTemplateImport } from './useTemplateImport';

interface StarterTemplateImport {
  /** Adds the starter templates that are missing, and asks about those that the user has edited. */
  addStarterTemplates: () => Promise<void>;
  overlay: ReactNode;
}

export function useAddStarterTemplates(): StarterTemplateImport {
  const { t } = useTranslation('templates');
  const { clock } = useServices();
  const language = useLanguage();
  const storedTemplates = useTemplatesQuery().data ?? [];
  const showToast = useToast();
  const { importTemplates, overlay } = useTemplateImport();

  async function addStarterTemplates(): Promise<void> {
    const starters = omitUnchangedTemplates(
      createStarterTemplates(language, getIsoTime(clock)),
      storedTemplates,
    );
    if (starters.length === 0) {
      showToast(t('starters.complete'));
    } else {
      await importTemplates(starters);
    }
  }

  return { addStarterTemplates, overlay };
}
