import BookPlus from 'lucide-react-native/icons/book-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function AddToLibraryButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('scanner');
  return <Button label={t('addToLibrary')} icon={BookPlus} variant="secondary" isCompact onPress={onPress} />;
}
