import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveErrorNotice } from '../../components/StorageStates';
import { getKeyboardTarget } from '../../domain/send/keyboardTarget';
import { TYPE_DELAYS_MS } from '../../domain/settings';
import { useSaveSettings, useSettings } from '../../state/useSettings';
import { RowGroup } from '../../ui/Card';
import { OptionChip } from '../../ui/Chip';
import { Hint } from '../../ui/Hint';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';

const SPEEDS = ['slow', 'normal', 'fast'] as const;

interface MismatchRowProps extends PropsWithChildren {
  title: string;
  /** How a part of the test line looks with this mismatch. */
  sample: string;
  fix: string;
}

function MismatchRow({ title, sample, fix, children }: MismatchRowProps): ReactNode {
  const backgroundColor = useTheme().colors.cautionSubtle;
  return (
    <Column gap="sm" style={styles.row}>
      <Row wraps>
        <Text isBold style={[layoutStyles.grow, layoutStyles.shrink]}>
          {title}
        </Text>
        <View style={[styles.sample, { backgroundColor }]}>
          <Text variant="report" color="caution">
            {sample}
          </Text>
        </View>
      </Row>
      <Hint>{fix}</Hint>
      {children}
    </Column>
  );
}

/** The usual ways in which the test line arrives wrong, each with its fix. */
export function MismatchList(): ReactNode {
  const { t } = useTranslation('bridge');
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const isAppleTarget = getKeyboardTarget(settings).os === 'macos';
  return (
    <>
      <RowGroup>
        <MismatchRow
          title={t('test.swappedLetters.title')}
          sample="zy ZY"
          fix={t('test.swappedLetters.fix')}
        />
        <MismatchRow
          title={t('test.swappedKeys.title')}
          sample="ß ^° @"
          fix={isAppleTarget ? t('test.swappedKeys.fix') : t('test.swappedKeys.otherTargetFix')}
        >
          {isAppleTarget && (
            <Row>
              <OptionChip
                label={t('test.swappedKeys.toggle')}
                isSelected={settings.swapIsoKeys}
                onPress={() => saveSettings.mutate({ swapIsoKeys: !settings.swapIsoKeys })}
              />
            </Row>
          )}
        </MismatchRow>
        <MismatchRow
          title={t('test.missingCharacters.title')}
          sample="Tst: y Z"
          fix={t('test.missingCharacters.fix')}
        >
          <SegmentedControl<number>
            label={t('test.speed')}
            options={SPEEDS.map((speed) => ({
              value: TYPE_DELAYS_MS[speed],
              label: t(`test.speeds.${speed}`),
            }))}
            value={settings.typeDelayMs}
            onChange={(typeDelayMs) => saveSettings.mutate({ typeDelayMs })}
          />
        </MismatchRow>
      </RowGroup>
      {saveSettings.isError && <SaveErrorNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  sample: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.badge },
});
