import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
}

export function Column({ gap = 'md', style, ...viewProps }: ColumnProps): ReactNode {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}

export function Row({ gap = 'sm', wraps, style, ...viewProps }: RowProps): ReactNode {
  return <View {...viewProps} style={[styles.row, { gap: spacing[gap] }, wraps && styles.wrapping, style]} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  /** The page's side margins, centred at a readable width on a tablet. */
  page: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
