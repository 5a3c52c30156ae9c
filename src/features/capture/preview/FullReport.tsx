import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutgoingReport } from '../../../components/bridge/useOutgoingReport';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

export function FullReport(): ReactNode {
  const { t } = useTranslation('capture');
  const { text } = useOutgoingReport();
  return (
    <Card>
      <Text testID="report-preview" variant="report" color={text ? 'text' : 'textSecondary'}>
        {text || t('preview.empty')}
      </Text>
    </Card>
  );
}
