import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InlineError } from '../../../../ui/InlineError';
import { layoutStyles } from '../../../../ui/Layout';
import { Text } from '../../../../ui/Text';

export interface RowTextProps {
  title: string;
  subtitle: string;
  /** Takes the place of `subtitle`. */
  error?: string;
}

export function RowText({ title, subtitle, error }: RowTextProps): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <Text isBold>{title}</Text>
      {error ? (
        <InlineError message={error} />
      ) : (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
