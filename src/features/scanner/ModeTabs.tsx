import Barcode from 'lucide-react-native/icons/barcode';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getModeLines, SCAN_MODES, type ScanMode } from '../../domain/medication/scanSession';
import { TabChip } from '../../ui/Chip';
import { layoutStyles, Row } from '../../ui/Layout';
import { useScanSelector } from './useScanSession';

const MODE_ICONS = { plan: ClipboardList, package: Barcode };

/** Each tab counts its lines that are not inserted yet. */
export function ModeTabs({
  value,
  onChange,
}: {
  value: ScanMode;
  onChange: (mode: ScanMode) => void;
}): ReactNode {
  const { t } = useTranslation('scanner');
  const lineCounts = useScanSelector((session) => ({
    plan: getModeLines(session, 'plan').length,
    package: getModeLines(session, 'package').length,
  }));
  return (
    <Row role="tablist" wraps>
      {SCAN_MODES.map((mode) => {
        const lineCount = lineCounts[mode];
        const label = t(`${mode}.tab`);
        return (
          <View key={mode} style={layoutStyles.grow}>
            <TabChip
              label={lineCount > 0 ? `${label} · ${lineCount}` : label}
              icon={MODE_ICONS[mode]}
              isSelected={mode === value}
              onPress={() => onChange(mode)}
            />
          </View>
        );
      })}
    </Row>
  );
}
