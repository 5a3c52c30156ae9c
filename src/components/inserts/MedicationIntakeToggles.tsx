import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatLineName,
  getSelectableIntakeTags,
  type MedicationLine,
  type MedicationLineChanges,
  toggleIntakeTag,
} from '../../domain/medication/medicationLine';
import { useServices } from '../../state/appContext';
import { Text } from '../../ui/Text';
import { radii, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useReportLabels } from '../useReportLabels';

interface MedicationIntakeTogglesProps {
  line: MedicationLine;
  onChange: (changes: MedicationLineChanges) => void;
}

export function MedicationIntakeToggles({ line, onChange }: MedicationIntakeTogglesProps): ReactNode {
  const { t } = useTranslation('scanner');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const name = formatLineName(line, useReportLabels().medication);
  return (
    <View style={styles.toggles}>
      {getSelectableIntakeTags(line).map((tag) => {
        const isSelected = line.intakeTags.includes(tag);
        const label = t(`line.intakeTags.${tag}`);
        return (
          <Touchable
            key={tag}
            role="checkbox"
            aria-label={`${label}: ${name}`}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              onChange({ intakeTags: toggleIntakeTag(line.intakeTags, tag) });
            }}
            style={[styles.toggle, { backgroundColor: isSelected ? colors.accent : colors.background }]}
          >
            <Text variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'} isBold isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  toggle: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.control },
});
