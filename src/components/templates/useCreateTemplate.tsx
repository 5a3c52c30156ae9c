import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_KINDS, type TemplateKind } from '../../domain/template/template';
import { useServices } from '../../state/appContext';
import { MenuSheet } from '../../ui/MenuSheet';
import { TEMPLATE_KIND_ICONS } from '../icons';

interface TemplateCreation {
  /** Opens the editor on a blank template, which is stored with its first edit. Without `kind`, asks for it. */
  createTemplate: (kind?: TemplateKind) => void;
  overlay: ReactNode;
}

export function useCreateTemplate(): TemplateCreation {
  const { t } = useTranslation('templates');
  const { crypto } = useServices();
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  function createTemplate(kind?: TemplateKind): void {
    if (kind) {
      router.push({ pathname: '/template/[id]', params: { id: crypto.createUuid(), newKind: kind } });
    } else {
      setIsChoosingKind(true);
    }
  }

  const overlay = isChoosingKind && (
    <MenuSheet
      title={t('newTemplate')}
      actions={TEMPLATE_KINDS.map((kind) => ({
        label: t(`kinds.${kind}.name`),
        description: t(`kinds.${kind}.description`),
        icon: TEMPLATE_KIND_ICONS[kind],
        onPress: () => createTemplate(kind),
      }))}
      onClose={() => setIsChoosingKind(false)}
    />
  );
  return { createTemplate, overlay };
}
