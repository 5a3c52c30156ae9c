import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface ProgressCardProps {
  /** From 0 to 1. */
  fraction: number;
  caption: string;
  /** Shown opposite the percentage. */
  detail?: string;
}

export function ProgressCard({ fraction, caption, detail }: ProgressCardProps): ReactNode {
  const { t } = useTranslation('bridge');
  return (
    <Card>
      <Row wraps style={styles.figures}>
        <Text variant="score">{t('percent', { percent: Math.floor(fraction * 100) })}</Text>
        {detail ? <Text isBold>{detail}</Text> : null}
      </Row>
      <ProgressBar label={caption} fraction={fraction} />
      <Hint>{caption}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'baseline', justifyContent: 'space-between' } });
