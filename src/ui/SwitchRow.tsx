import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowLabel } from './PressableRow';
import { radii, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target; the system switch alone is too small for a gloved thumb. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel title={title} subtitle={subtitle} />
      <View style={[styles.track, trackColors, isOn && styles.trackOn]}>
        <View style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.border }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  track: { width: 52, padding: spacing.xs, borderWidth: 2, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
});
