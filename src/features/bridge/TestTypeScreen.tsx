import Check from 'lucide-react-native/icons/check';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BridgeSummary } from '../../components/bridge/BridgeSummary';
import { ConnectionNotices } from '../../components/bridge/ConnectionNotices';
import { OtherBridgeSheet } from '../../components/bridge/OtherBridgeSheet';
import { StackHeader } from '../../components/StackHeader';
import { TEST_LINE } from '../../domain/bridge/testLine';
import { useAutomaticJoin } from '../../state/bridge/useBridge';
import { useStatusPolling } from '../../state/bridge/useStatusPolling';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenContent } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { MismatchList } from './MismatchList';
import { useTestType } from './useTestType';

export function TestTypeScreen(): ReactNode {
  const { t } = useTranslation('bridge');
  const { data: result, isPending, mutate: typeTestLine, reset } = useTestType();
  const failure = result?.kind === 'failed' ? result.failure : undefined;
  useStatusPolling();
  useAutomaticJoin();
  const footer = (
    <Button
      label={result?.kind === 'typed' ? t('test.typeAgain') : t('test.type')}
      icon={Type}
      isLoading={isPending}
      onPress={() => typeTestLine(undefined)}
    />
  );
  return (
    <Screen header={<StackHeader title={t('test.title')} />} footer={footer}>
      {/* The key returns a scrolled list to the top, where the failure is shown. */}
      <ScreenContent key={failure}>
        <BridgeSummary />
        <ConnectionNotices failure={failure} />
        {result?.kind === 'typed' && (
          <Notice tone="success" icon={Check} title={t('test.typed')} message={t('test.typedMessage')} />
        )}
        <SectionLabel>{t('test.expected')}</SectionLabel>
        <Card>
          <Text variant="report">{TEST_LINE}</Text>
          <Hint icon={TextCursorInput}>{t('test.instruction')}</Hint>
        </Card>
        <SectionLabel>{t('test.mismatches')}</SectionLabel>
        <MismatchList />
      </ScreenContent>
      {result?.kind === 'otherBridge' && (
        <OtherBridgeSheet
          bridge={result.bridge}
          onConfirm={() => typeTestLine(result.bridge)}
          onClose={reset}
        />
      )}
    </Screen>
  );
}
