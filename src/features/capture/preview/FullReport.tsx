import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { usePreviewText } from './usePreviewText';

export function FullReport(): ReactNode {
  const { t } = useTranslation('capture');
  const text = usePreviewText();
  return (
    <Card>
      <Text testID="report-preview" variant="report" color={text ? 'text' : 'textSecondary'}>
        {text || t('preview.empty')}
      </Text>
    </Card>
  );
}
