import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Takes the place of content that is empty, has no match or failed to load. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="lg" style={styles.centered}>
        <IconTile icon={icon} tone={tone} size={72} />
        <Column gap="sm" style={styles.text}>
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        </Column>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  centered: { alignItems: 'center' },
  text: { alignSelf: 'stretch' },
});
