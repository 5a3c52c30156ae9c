import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatLineDose,
  formatLineIntake,
  getLineRemarks,
  type MedicationLine,
} from '../../domain/medication/medicationLine';
import { Badge } from '../../ui/Badge';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useReportLabels } from '../useReportLabels';

const REMARK_BADGES = {
  note: { tone: 'caution', icon: Info },
  unreadable: { tone: 'danger', icon: TriangleAlert },
  invalidPzn: { tone: 'danger', icon: TriangleAlert },
} as const;

/** What a row shows below the medication's name. */
export function MedicationLineDetails({ line }: { line: MedicationLine }): ReactNode {
  const { t } = useTranslation('scanner');
  const labels = useReportLabels().medication;
  const intake = formatLineIntake(line, labels);
  const dose = formatLineDose(line, labels);
  return (
    <Column gap="xs">
      {intake || dose ? (
        // The dose wraps as a whole, because the rest of a broken schedule reads as another dose.
        <Row gap="xs" wraps>
          {intake ? (
            <Text variant="caption" isBold style={layoutStyles.shrink}>
              {dose ? `${intake}:` : intake}
            </Text>
          ) : null}
          <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
            {dose}
          </Text>
        </Row>
      ) : null}
      {getLineRemarks(line).map((remark) => (
        <Badge key={remark} label={t(`line.remarks.${remark}`)} {...REMARK_BADGES[remark]} />
      ))}
    </Column>
  );
}
