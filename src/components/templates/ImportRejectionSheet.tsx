import type { TFunction } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemplateFileError } from '../../domain/template/templateFileError';
import { MAX_FILE_MEGABYTES, MAX_ITEM_COUNT, MAX_SECTION_COUNT } from '../../domain/template/templateLimits';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { FailureSheet } from './FailureSheet';

export type ImportRejection = TemplateFileError | { code: 'unreadable' };

function getAdvice(error: ImportRejection, t: TFunction<'templates'>): string {
  switch (error.code) {
    case 'tooLarge':
      return t('fileErrors.tooLarge.advice', { limit: MAX_FILE_MEGABYTES });
    case 'tooManyItems':
      return t('fileErrors.tooManyItems.advice', { limit: MAX_ITEM_COUNT });
    case 'tooManySections':
      return t('fileErrors.tooManySections.advice', { limit: MAX_SECTION_COUNT });
    case 'duplicateKey':
      return t('fileErrors.duplicateKey.advice', { name: error.key, lineNumber: error.lineNumber });
    case 'duplicateId':
      return t('fileErrors.duplicateId.advice', { id: error.id });
    case 'wrongType':
      return t('fileErrors.wrongType.advice', { expectedType: t(`jsonTypes.${error.expectedType}`) });
    case 'unknownValue':
      return t('fileErrors.unknownValue.advice', { allowedValues: error.allowedValues.join(', ') });
    default:
      return t(`fileErrors.${error.code}.advice`);
  }
}

interface ImportRejectionSheetProps {
  error: ImportRejection;
  onClose: () => void;
}

export function ImportRejectionSheet({ error, onClose }: ImportRejectionSheetProps): ReactNode {
  const { t } = useTranslation('templates');
  return (
    <FailureSheet
      title={t('import.failed')}
      cause={t(`fileErrors.${error.code}.cause`)}
      advice={getAdvice(error, t)}
      onClose={onClose}
    >
      {'path' in error && (
        <Card>
          <Column gap="xs">
            <Text variant="caption" color="textSecondary">
              {t('import.errorPath')}
            </Text>
            <Text variant="report" selectable>
              {error.path}
            </Text>
          </Column>
        </Card>
      )}
      <Hint icon={ShieldCheck}>{t('import.unchanged')}</Hint>
    </FailureSheet>
  );
}
