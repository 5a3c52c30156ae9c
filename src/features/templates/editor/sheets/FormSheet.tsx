import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { Sheet } from '../../../../ui/Sheet';
import { EditorContext, useEditorActions, useEditorStore } from '../editorContext';

/** A sheet whose controls edit the template directly, so every way of closing it keeps the input. */
export function FormSheet({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const store = useEditorStore();
  const { closeSheet } = useEditorActions();
  return (
    <Sheet title={title} onClose={closeSheet} footer={<Button label={t('done')} onPress={closeSheet} />}>
      <EditorContext value={store}>{children}</EditorContext>
    </Sheet>
  );
}
