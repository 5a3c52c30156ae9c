import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

const CURSOR_WIDTH = 2;
const CURSOR_HEIGHT = 15;
/** An inline view sits on the baseline; this shift centres it on the line. */
const CURSOR_SHIFT = 3;

function Cursor(): ReactNode {
  const backgroundColor = useTheme().colors.accent;
  const { fontScale } = useWindowDimensions();
  const size = { width: CURSOR_WIDTH * fontScale, height: CURSOR_HEIGHT * fontScale };
  return <View style={{ ...size, backgroundColor, transform: [{ translateY: CURSOR_SHIFT * fontScale }] }} />;
}

interface TypedTextProps {
  typedText: string;
  pendingText?: string;
}

/** Report text with the target's cursor after `typedText`, whose last line is marked. */
export function TypedText({ typedText, pendingText }: TypedTextProps): ReactNode {
  const lineStartIndex = typedText.lastIndexOf('\n') + 1;
  return (
    <Text variant="report" color="textSecondary">
      {typedText.slice(0, lineStartIndex)}
      <MarkedText tone="accent">{typedText.slice(lineStartIndex)}</MarkedText>
      <Cursor />
      <Text variant="report">{pendingText}</Text>
    </Text>
  );
}
