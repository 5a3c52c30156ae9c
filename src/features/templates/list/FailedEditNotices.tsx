import type { ReactNode } from 'react';
import { useUnsavedEdits } from '../../../state/useTemplates';
import { FailedEditNotice } from '../FailedEditNotice';

export function FailedEditNotices(): ReactNode {
  return useUnsavedEdits()
    .filter(({ status }) => status === 'failed')
    .map(({ template }) => <FailedEditNotice key={template.id} template={template} />);
}
