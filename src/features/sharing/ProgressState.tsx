import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export function ProgressState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="lg" aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
