import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { renderSampleReport, type SampleOptions } from '../../../domain/template/sampleReport';
import { getTemplateItems, type Template } from '../../../domain/template/template';
import { REPORT_LABELS } from '../../../i18n/reportLabels';
import { useLanguage } from '../../../state/useLanguage';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Hint } from '../../../ui/Hint';
import { ScreenContent } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useEditorSelector } from './editorContext';

const FINDING_STATUSES = ['confirmed', 'deviant'] as const;

export function PreviewView(): ReactNode {
  // Beside the form, the preview must not delay a keystroke.
  const template = useDeferredValue(useEditorSelector((state) => state.visibleTemplate));
  return <SampleReport template={template} />;
}

const SampleReport = memo(function SampleReport({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation('editor');
  const appLanguage = useLanguage();
  const language = template.language ?? appLanguage;
  const sampleText = t('preview.sampleText', { lng: language });
  const [findingStatus, setFindingStatus] = useState<SampleOptions['findingStatus']>('confirmed');
  const reportText = useMemo(
    () => renderSampleReport(template, { findingStatus, sampleText }, REPORT_LABELS[language]),
    [template, findingStatus, sampleText, language],
  );
  if (reportText === '') {
    return (
      <ScreenContent>
        <EmptyState icon={FileText} title={t('preview.empty.title')} message={t('preview.empty.message')} />
      </ScreenContent>
    );
  }
  return (
    <ScreenContent>
      <Card>
        <Hint>{t('preview.hint')}</Hint>
        {getTemplateItems(template).some(({ type }) => type === 'finding') && (
          <SegmentedControl
            label={t('preview.findingStatus')}
            options={FINDING_STATUSES.map((value) => ({ value, label: t(`preview.${value}`) }))}
            value={findingStatus}
            onChange={setFindingStatus}
          />
        )}
        <Text variant="report">{reportText}</Text>
      </Card>
    </ScreenContent>
  );
});
