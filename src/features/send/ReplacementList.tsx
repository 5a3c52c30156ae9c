import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Replacement } from '../../domain/send/typeableText';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/Layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';
import { useCharacterLabel } from './useCharacterLabel';

function ReplacementTag({ replacement }: { replacement: Replacement }): ReactNode {
  const { t } = useTranslation('send');
  const backgroundColor = useTheme().colors.surface;
  const original = useCharacterLabel(replacement.original);
  const equivalent = useCharacterLabel(replacement.equivalent);
  return (
    <Row
      wraps
      accessible
      role="listitem"
      aria-label={t('replacements.label', { original, equivalent })}
      style={[styles.tag, { backgroundColor }]}
    >
      <Text variant="control" color="textSecondary" style={layoutStyles.shrink}>
        {original}
      </Text>
      <Icon source={ArrowRight} color="border" size={14} />
      <Text variant="control" isBold style={layoutStyles.shrink}>
        {equivalent}
      </Text>
    </Row>
  );
}

export function ReplacementList({ replacements }: { replacements: readonly Replacement[] }): ReactNode {
  const { t } = useTranslation('send');
  if (replacements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('replacements.title')}</SectionLabel>
      <Row wraps role="list">
        {replacements.map((replacement) => (
          <ReplacementTag key={replacement.original} replacement={replacement} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
