import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/template/template';
import { getTemplateFileName, serializeTemplateFile } from '../../domain/template/templateFile';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '../../domain/template/templateLimits';
import { useServices } from '../../state/appContext';
import { getIsoTime } from '../../state/useTemplates';
import { FailureSheet } from './FailureSheet';

interface TemplateExport {
  /** Hands one JSON file with all of `templates` to the system share sheet. */
  exportTemplates: (templates: readonly Template[]) => Promise<void>;
  overlay: ReactNode;
}

export function useTemplateExport(): TemplateExport {
  const { t } = useTranslation('templates');
  const { clock, files } = useServices();
  const [failure, setFailure] = useState<'tooLarge' | 'notWritten'>();

  async function exportTemplates(templates: readonly Template[]): Promise<void> {
    const bytes = serializeTemplateFile(templates);
    // A file that the import would refuse is no backup.
    if (bytes.length > MAX_FILE_BYTE_COUNT) {
      setFailure('tooLarge');
      return;
    }
    const [date] = getIsoTime(clock).split('T');
    try {
      await files.shareFile({
        name: getTemplateFileName(templates, `${t('export.fileName')}-${date}`),
        mimeType: 'application/json',
        writeContent: (appendBytes) => appendBytes(bytes),
      });
    } catch {
      setFailure('notWritten');
    }
  }

  const overlay = failure && (
    <FailureSheet
      title={t('export.failed')}
      cause={t(`export.${failure}.cause`)}
      advice={t(`export.${failure}.advice`, { limit: MAX_FILE_MEGABYTES })}
      onClose={() => setFailure(undefined)}
    />
  );
  return { exportTemplates, overlay };
}
