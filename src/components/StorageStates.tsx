import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ScreenContent } from '../ui/Screen';
import { useTheme } from '../ui/theme';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.accent}
      style={layoutStyles.grow}
    />
  );
}

export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenContent>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={t('loadError.title')}
        message={t('loadError.message')}
      >
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </ScreenContent>
  );
}

export function SaveErrorNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" icon={CircleAlert} title={t('saveError.title')} message={t('saveError.message')} />
  );
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders stored data, or its loading or error state, so that a failure never looks like an empty list. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  switch (query.status) {
    case 'pending':
      return <LoadingState />;
    case 'error':
      return <LoadErrorState onRetry={() => void query.refetch()} />;
    case 'success':
      return children(query.data);
  }
}
