import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../components/navigation';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../components/StorageStates';
import { TEMPLATE_KINDS } from '../../domain/template/template';
import { createBlankTemplate } from '../../domain/template/templateEdits';
import { useServices } from '../../state/appContext';
import { getIsoTime, useEditedTemplates, useTemplatesQuery } from '../../state/useTemplates';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenContent } from '../../ui/Screen';
import { TemplateEditor } from './editor/TemplateEditor';

export function TemplateEditorScreen(): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { id, newKind } = useLocalSearchParams<{ id: string; newKind?: string }>();
  const { clock } = useServices();
  const templatesQuery = useTemplatesQuery();
  const existingTemplate = useEditedTemplates()?.find((candidate) => candidate.id === id);
  const kind = templatesQuery.data && TEMPLATE_KINDS.find((templateKind) => templateKind === newKind);
  const template =
    existingTemplate ?? (kind && createBlankTemplate({ id, kind, updatedAt: getIsoTime(clock) }));

  if (template) {
    return <TemplateEditor key={id} initialTemplate={template} isNew={!existingTemplate} />;
  }
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryContent query={templatesQuery}>
        {() => (
          <ScreenContent>
            <EmptyState icon={FileX} title={t('notFound.title')} message={t('notFound.message')}>
              <Button label={t('common:close')} onPress={navigateBack} />
            </EmptyState>
          </ScreenContent>
        )}
      </QueryContent>
    </Screen>
  );
}
