import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layoutStyles } from '../../ui/Layout';
import { ScreenContent } from '../../ui/Screen';

/** `children` are further ways to fill the library. */
export function EmptyLibraryState({ onAdd, children }: PropsWithChildren<{ onAdd: () => void }>): ReactNode {
  const { t } = useTranslation('library');
  return (
    <ScreenContent>
      <EmptyState icon={Pill} title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('form.addTitle')} icon={Plus} onPress={onAdd} />
        {children}
      </EmptyState>
    </ScreenContent>
  );
}

interface NoMatchStateProps {
  category: string | undefined;
  onSearchAll: () => void;
  onAdd: () => void;
}

export function NoMatchState({ category, onSearchAll, onAdd }: NoMatchStateProps): ReactNode {
  const { t } = useTranslation('library');
  const message = category === undefined ? t('noMatch.message') : t('noMatch.inCategory', { category });
  return (
    <View style={layoutStyles.page}>
      <EmptyState icon={SearchX} title={t('noMatch.title')} message={message}>
        {category === undefined ? (
          <Button label={t('form.addTitle')} icon={Plus} variant="secondary" onPress={onAdd} />
        ) : (
          <Button label={t('noMatch.searchAll')} variant="secondary" onPress={onSearchAll} />
        )}
      </EmptyState>
    </View>
  );
}
