import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LifetimeChips } from '../../components/draft/LifetimeChips';
import { EXPIRY_WARNING_MS, getRemainingMs } from '../../domain/draftLifetime';
import { DRAFT_TTL_RANGE_MIN } from '../../domain/settings';
import { useAppContext } from '../../state/appContext';
import { useSettings } from '../../state/useSettings';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconButton } from '../../ui/IconButton';
import { InlineError } from '../../ui/InlineError';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';

const STEP_MINUTES = 5;

export function LifetimeCard({ onChange }: { onChange: (draftTtlMin: number) => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { runStore } = useAppContext();
  const { draftTtlMin } = useSettings();
  const [isRefused, setIsRefused] = useState(false);

  function selectMinutes(minutes: number): void {
    const { run, idleTime } = runStore.getState();
    const wouldEndRun =
      run !== undefined && minutes < draftTtlMin && getRemainingMs(idleTime, minutes) <= EXPIRY_WARNING_MS;
    setIsRefused(wouldEndRun);
    if (!wouldEndRun) {
      onChange(minutes);
    }
  }

  return (
    <Card>
      <Row style={[styles.stepper, { backgroundColor: colors.background }]}>
        <IconButton
          icon={Minus}
          label={t('lifetime.shorter')}
          isDisabled={draftTtlMin - STEP_MINUTES < DRAFT_TTL_RANGE_MIN.min}
          onPress={() => selectMinutes(draftTtlMin - STEP_MINUTES)}
        />
        <Text variant="heading" isCentered aria-live="polite" style={layoutStyles.fill}>
          {t('lifetime.minutes', { count: draftTtlMin })}
        </Text>
        <IconButton
          icon={Plus}
          label={t('lifetime.longer')}
          isDisabled={draftTtlMin + STEP_MINUTES > DRAFT_TTL_RANGE_MIN.max}
          onPress={() => selectMinutes(draftTtlMin + STEP_MINUTES)}
        />
      </Row>
      <LifetimeChips selectedMinutes={draftTtlMin} onSelect={selectMinutes} />
      {isRefused && <InlineError message={t('lifetime.wouldExpire')} />}
      <Hint>{t('lifetime.explanation')}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({ stepper: { padding: spacing.xs, borderRadius: radii.control } });
