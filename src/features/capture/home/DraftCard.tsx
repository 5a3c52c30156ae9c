import { router } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CountdownButton } from '../../../components/draft/CountdownButton';
import { DiscardButton } from '../../../components/draft/DiscardButton';
import { useTemplateName } from '../../../components/templates/useTemplateName';
import { calculateRunProgress } from '../../../domain/run/progress';
import { useRunSelector } from '../../../state/run/useRun';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { sizes, useTheme } from '../../../ui/theme';
import { useIsNarrow } from '../../../ui/useIsNarrow';

export function DraftCard(): ReactNode {
  const { t } = useTranslation('draft');
  const { colors } = useTheme();
  const isNarrow = useIsNarrow(sizes.regularMinWidth);
  const getName = useTemplateName();
  const templateName = useRunSelector((run) => getName(run.template));
  // A new run opens the form over this screen, so the card mounts after the form's first frame.
  const isVisible = useDeferredValue(templateName !== undefined);
  if (templateName === undefined || !isVisible) {
    return null;
  }
  return (
    <Card style={{ backgroundColor: colors.accent }}>
      <Row wraps style={styles.summary}>
        <View style={[layoutStyles.grow, layoutStyles.shrink]}>
          <Text variant="caption" color="onAccent">
            {t('activeDraft')}
          </Text>
          <Text variant="heading" color="onAccent">
            {templateName}
          </Text>
          <DraftCounters />
        </View>
        <CountdownButton variant={isNarrow ? 'banner' : 'card'} />
      </Row>
      <Row wraps>
        <Button
          label={t('resume')}
          variant="surface"
          onPress={() => router.navigate('/run')}
          style={styles.resumeButton}
        />
        <DiscardButton style={layoutStyles.grow} />
      </Row>
    </Card>
  );
}

function DraftCounters(): ReactNode {
  const { t } = useTranslation('draft');
  const { recordedCount: count = 0, deviantCount = 0 } =
    useRunSelector(useShallow(calculateRunProgress)) ?? {};
  return (
    <Text variant="caption" color="onAccent">
      {deviantCount > 0
        ? t('recordedAndDeviantCount', { count, deviantCount })
        : t('recordedCount', { count })}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'flex-start' }, resumeButton: { flexGrow: 8 } });
