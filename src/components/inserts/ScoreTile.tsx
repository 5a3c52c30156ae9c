import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../ui/Text';
import { radii, spacing, type Tone, tones, useTheme } from '../../ui/theme';

interface ScoreTileProps extends Omit<ViewProps, 'style'> {
  text: string;
  tone: Tone;
}

/** A score or its points on a tinted square, which widens with the text. */
export function ScoreTile({ text, tone, ...viewProps }: ScoreTileProps): ReactNode {
  const backgroundColor = useTheme().colors[tones[tone].background];
  return (
    <View {...viewProps} style={[styles.tile, { backgroundColor }]}>
      <Text variant="heading" color={tones[tone].foreground}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
