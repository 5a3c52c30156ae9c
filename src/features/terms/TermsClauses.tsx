import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const CLAUSES = [
  { key: 'audience', icon: Stethoscope },
  { key: 'purpose', icon: Info },
  { key: 'scan', icon: ScanLine },
  { key: 'responsibility', icon: ClipboardCheck },
  { key: 'patientData', icon: ShieldCheck },
  { key: 'storedData', icon: Lock },
] as const;

export function TermsClauses(): ReactNode {
  const { t } = useTranslation('terms');
  return (
    <RowGroup>
      {CLAUSES.map(({ key, icon }) => (
        <Column key={key} gap="sm" style={styles.clause}>
          <Row gap="md">
            <IconTile icon={icon} size={36} />
            <Text role="heading" isBold style={layoutStyles.fill}>
              {t(`clauses.${key}.title`)}
            </Text>
          </Row>
          <Text variant="control" color="textSecondary">
            {t(`clauses.${key}.text`)}
          </Text>
        </Column>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ clause: { padding: spacing.lg } });
