import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FindingStatus } from '../../../domain/run/run';
import { Icon } from '../../../ui/Icon';
import { radii, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const SEGMENTS = [
  { status: 'confirmed', icon: Check, palette: { icon: 'onAccent', fill: 'success', border: 'success' } },
  {
    status: 'deviant',
    icon: TriangleAlert,
    palette: { icon: 'onWarningFill', fill: 'warningFill', border: 'warning' },
  },
  { status: 'none', icon: Minus, palette: { icon: 'text', fill: 'surface', border: 'border' } },
] as const;

const UNSELECTED_PALETTE = { icon: 'textSecondary', fill: 'background', border: 'background' } as const;

interface StatusToggleProps {
  label: string;
  status: FindingStatus;
  onChange: (status: FindingStatus) => void;
}

export function StatusToggle({ label, status, onChange }: StatusToggleProps): ReactNode {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.background }]}>
      {SEGMENTS.map((segment) => {
        const isSelected = segment.status === status;
        const palette = isSelected ? segment.palette : UNSELECTED_PALETTE;
        return (
          <Touchable
            key={segment.status}
            role="radio"
            aria-label={`${label}: ${t(`status.${segment.status}`)}`}
            aria-checked={isSelected}
            onPress={() => onChange(segment.status)}
            style={[
              styles.segment,
              { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
            ]}
          >
            <Icon source={segment.icon} color={palette.icon} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
