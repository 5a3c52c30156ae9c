import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

export function SectionLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <Text role="heading" variant="caption" color="textSecondary" isBold style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs } });
