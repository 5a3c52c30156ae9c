import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setBlockEnabled } from '../../../domain/run/blocks';
import { confirmRemainingFindings, getUnrecordedFindings } from '../../../domain/run/itemEdits';
import { calculateProgress } from '../../../domain/run/progress';
import { isSectionEnabled } from '../../../domain/run/run';
import type { Section } from '../../../domain/template/template';
import { useServices } from '../../../state/appContext';
import { useRunActions, useRunSelector } from '../../../state/run/useRun';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

interface SectionProps {
  section: Section;
}

export function SectionHeader({ section }: SectionProps): ReactNode {
  const { t } = useTranslation('capture');
  const { editRun } = useRunActions();
  const isEnabled = useRunSelector((run) => isSectionEnabled(run, section)) ?? false;
  const title = section.title || t('section.fallbackTitle');
  const findingCount = section.items.filter((item) => item.type === 'finding').length;
  return (
    <Column gap="sm" style={styles.header}>
      {section.optional && (
        <RowGroup>
          <SwitchRow
            title={title}
            subtitle={t(isEnabled ? 'section.blockOn' : 'section.blockOff')}
            isOn={isEnabled}
            onChange={(isOn) => editRun((run) => setBlockEnabled(run, section.id, isOn))}
          />
        </RowGroup>
      )}
      {isEnabled && (
        <Row wraps>
          <View style={[layoutStyles.grow, styles.title]}>
            {!section.optional && (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            )}
            {section.items.length > 0 && <SectionCounter section={section} />}
          </View>
          {findingCount > 1 && <ConfirmRemainingButton section={section} />}
        </Row>
      )}
    </Column>
  );
}

function SectionCounter({ section }: SectionProps): ReactNode {
  const { t } = useTranslation('capture');
  const recordedCount = useRunSelector((run) => calculateProgress(run, section.items).recordedCount);
  return (
    <Text variant="caption" color="textSecondary">
      {t('section.progress', { recordedCount, itemCount: section.items.length })}
    </Text>
  );
}

function ConfirmRemainingButton({ section }: SectionProps): ReactNode {
  const { t } = useTranslation('capture');
  const { haptics } = useServices();
  const { editRun } = useRunActions();
  const isComplete = useRunSelector((run) => getUnrecordedFindings(run, section).length === 0);

  function confirmRemaining(): void {
    haptics.playEffect('selection');
    editRun((run) => confirmRemainingFindings(run, section));
  }

  return (
    <Button
      label={t('section.confirmRemaining')}
      accessibilityLabel={`${section.title}: ${t('section.confirmRemaining')}`}
      icon={CheckCheck}
      variant="secondary"
      isCompact
      isDisabled={isComplete}
      onPress={confirmRemaining}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  title: { flexShrink: 1, paddingLeft: spacing.xs },
});
