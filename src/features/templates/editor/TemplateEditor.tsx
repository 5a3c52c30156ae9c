import { type ReactNode, useState } from 'react';
import type { Template } from '../../../domain/template/template';
import { Screen } from '../../../ui/Screen';
import { EditorBody } from './EditorBody';
import { EditorContext } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { createEditorStore } from './editorStore';
import { EditorSheets } from './sheets/EditorSheets';

interface TemplateEditorProps {
  initialTemplate: Template;
  /** Whether the template has yet to be stored. */
  isNew: boolean;
}

export function TemplateEditor({ initialTemplate, isNew }: TemplateEditorProps): ReactNode {
  const [store] = useState(() => createEditorStore(initialTemplate));
  return (
    <EditorContext value={store}>
      <Screen header={<EditorHeader isNew={isNew} />}>
        <EditorBody />
        <EditorSheets />
      </Screen>
    </EditorContext>
  );
}
