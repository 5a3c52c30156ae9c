import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { INSERT_SOURCE_ICONS } from '../../../components/icons';
import { getScoreTone } from '../../../components/inserts/scoreTone';
import { findMissingInputIds, type ScoreResult } from '../../../domain/scores/calculateScore';
import { formatGcsComponents, formatScoreTotal } from '../../../domain/scores/formatScore';
import { getNews2BandRange } from '../../../domain/scores/news2';
import { REPORT_LABELS } from '../../../i18n/reportLabels';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { useLanguage } from '../../../state/useLanguage';
import { Badge } from '../../../ui/Badge';
import { IconTile } from '../../../ui/IconTile';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { capitalizeText } from '../capitalizeText';

/** More missing inputs than this are counted, not named. */
const MAX_NAMED_INPUT_COUNT = 2;

/** The result with its band and source, or what the result still needs. */
export function ResultSummary({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const language = useLanguage();
  const { tool } = calculator;
  const result = useCalculatorSelector(calculator, (state) => state.result);
  return (
    <Row accessible role="status" aria-live="polite" wraps gap="md" style={styles.summary}>
      {result ? (
        <Text variant="score">{formatScoreTotal(result, language)}</Text>
      ) : (
        <IconTile icon={INSERT_SOURCE_ICONS[tool]} tone="neutral" size={48} />
      )}
      <View style={[styles.details, result?.tool !== 'ecgAxis' && styles.inlineDetails]}>
        {result ? <ResultBadges result={result} /> : <MissingInputs calculator={calculator} />}
        <Text variant="caption" color="textSecondary">
          {t(`sources.${tool}`)}
        </Text>
      </View>
    </Row>
  );
}

function useBandLabel(result: ScoreResult): string | undefined {
  const { t } = useTranslation('tools');
  const { scores } = REPORT_LABELS[useLanguage()];
  switch (result.tool) {
    case 'news2': {
      const band = scores.news2Bands[result.band];
      return result.band === 'lowMedium' ? band : `${band} · ${getNews2BandRange(result.total)}`;
    }
    case 'gcs':
    case 'lams':
      return result.band ? t('bandRange', { range: result.band }) : t('gcs.noTotal');
    case 'bmi':
      return scores.bmiBands[result.band];
    case 'ecgAxis':
      return scores.ecgAxisBands[result.band];
    case 'packYears':
      return undefined;
  }
}

function ResultBadges({ result }: { result: ScoreResult }): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const bandLabel = useBandLabel(result);
  if (!bandLabel) {
    return <Text isBold>{t(`common:insertSources.${result.tool}`)}</Text>;
  }
  return (
    <Row wraps gap="xs">
      <Badge label={capitalizeText(bandLabel)} tone={getScoreTone(result)} />
      {result.tool === 'gcs' && <Badge label={formatGcsComponents(result.points)} />}
      {result.tool === 'news2' && result.hasSingleParameterFlag && (
        <Badge label={t('news2.singleParameterFlag')} tone="danger" icon={TriangleAlert} />
      )}
    </Row>
  );
}

function MissingInputs({ calculator }: CalculatorProps): ReactNode {
  const { t } = useTranslation('tools');
  const missingIds = useCalculatorSelector(
    calculator,
    useShallow(({ values }) => findMissingInputIds(calculator.tool, values)),
  );
  const names = missingIds.map((id) => t(`inputs.${id}`));
  const message =
    names.length > MAX_NAMED_INPUT_COUNT
      ? t('missingInputCount', { count: names.length })
      : t('missingInputs', { names: names.join(', ') });
  return (
    <Text variant="control" isBold>
      {/* Only the axis can lack a result although its inputs are complete. */}
      {names.length === 0 ? t('ecgAxis.noAxis') : message}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: 0, paddingBottom: spacing.xs },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
  /** Stays beside the number. Only an angle is so wide that its details can need a line of their own. */
  inlineDetails: { flexBasis: 0 },
});
