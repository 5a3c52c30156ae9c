import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing, type Tone, tones, useTheme } from './theme';

interface NoticeProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message?: string;
  /** Actions or details, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactNode {
  const { foreground, background } = tones[tone];
  const backgroundColor = useTheme().colors[background];
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Column role="alert" style={[styles.notice, { backgroundColor }]}>
      <Row gap="md" style={styles.heading}>
        <Icon source={icon} color={foreground} />
        <View style={layoutStyles.fill}>
          <Text color={foreground} isBold>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  heading: { alignItems: 'flex-start' },
});
