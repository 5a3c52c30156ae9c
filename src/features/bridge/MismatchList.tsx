import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeedPicker } from '../../components/bridge/SpeedPicker';
import { SaveErrorNotice } from '../../components/StorageStates';
import { getKeyboardTarget } from '../../domain/send/keyboardTarget';
import { useSaveSettings, useSettings } from '../../state/useSettings';
import { RowGroup } from '../../ui/Card';
import { OptionChip } from '../../ui/Chip';
import { Hint } from '../../ui/Hint';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';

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
          sample="^° @"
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
          sample="10/8"
          fix={t('test.missingCharacters.fix')}
        >
          <SpeedPicker onChange={(typeDelayMs) => saveSettings.mutate({ typeDelayMs })} />
        </MismatchRow>
        <MismatchRow
          title={t('test.autocorrection.title')}
          sample="Yz YZ"
          fix={t('test.autocorrection.fix')}
        />
      </RowGroup>
      {saveSettings.isError && <SaveErrorNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  sample: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.badge },
});
