import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutgoingReport } from '../../../components/bridge/useOutgoingReport';
import { findReportExcerpt, type ReportExcerpt } from '../../../domain/report/reportExcerpt';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { sizes, spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** Shows the last changed line of the report below the line that precedes it. */
export function ReportExcerptButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('capture');
  return (
    <View style={styles.lines}>
      <ExcerptLines />
      <Touchable
        aria-label={t('preview.expand')}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, styles.button]}
      >
        <Icon source={ChevronUp} color="textSecondary" size={24} />
      </Touchable>
    </View>
  );
}

function useReportExcerpt(text: string): ReportExcerpt {
  const [latest, setLatest] = useState(() => ({ text, excerpt: findReportExcerpt(text, text) }));
  if (latest.text !== text) {
    setLatest({ text, excerpt: findReportExcerpt(latest.text, text) });
  }
  return latest.excerpt;
}

function ExcerptLines(): ReactNode {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { text } = useOutgoingReport();
  const { lines, lineIndex, isLineChanged } = useReportExcerpt(text);
  const previousLine = lines[lineIndex - 1];
  if (text === '') {
    return (
      <Text variant="report" color="textSecondary">
        {t('preview.empty')}
      </Text>
    );
  }
  return (
    <>
      {previousLine ? (
        <Text variant="report" color="textSecondary" numberOfLines={1}>
          {previousLine}
        </Text>
      ) : null}
      <Text
        variant="report"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={isLineChanged && [styles.highlight, { backgroundColor: colors.accentSubtle }]}
      >
        {lines[lineIndex]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
  lines: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xxl,
  },
  highlight: { borderRadius: spacing.xs },
});
