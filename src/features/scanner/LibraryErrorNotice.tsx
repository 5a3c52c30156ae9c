import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import type { LibraryLookup } from './useLibraryLookup';

export function LibraryErrorNotice({ library }: { library: LibraryLookup }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  if (library.status !== 'error') {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={DatabaseZap}
      title={t('libraryError.title')}
      message={t('libraryError.message')}
    >
      <Button label={t('common:retry')} variant="surface" isCompact onPress={library.reload} />
    </Notice>
  );
}
