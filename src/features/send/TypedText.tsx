import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { type Tone, tones, useTheme } from '../../ui/theme';

export function MarkedText({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode {
  const backgroundColor = useTheme().colors[tones[tone].background];
  return (
    <Text variant="report" style={{ backgroundColor }}>
      {children}
    </Text>
  );
}

interface TypedTextProps {
  typedText: string;
  pendingText?: string;
}

/** Report text with the target's cursor after `typedText`, whose last line is marked. */
export function TypedText({ typedText, pendingText }: TypedTextProps): ReactNode {
  const { colors } = useTheme();
  const lineStartIndex = typedText.lastIndexOf('\n') + 1;
  return (
    <Text variant="report" color="textSecondary">
      {typedText.slice(0, lineStartIndex)}
      <MarkedText tone="accent">{typedText.slice(lineStartIndex)}</MarkedText>
      <View style={[styles.cursor, { backgroundColor: colors.accent }]} />
      <Text variant="report">{pendingText}</Text>
    </Text>
  );
}

// An inline view sits on the baseline; the shift centres it on the line.
const styles = StyleSheet.create({ cursor: { width: 2, height: 15, transform: [{ translateY: 3 }] } });
