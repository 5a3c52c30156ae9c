import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/theme';
import { useIsNarrow } from '../ui/useIsNarrow';
import { navigateBack } from './navigation';

/** A longer title does not fit beside the controls at the heading's size. */
const MAX_HEADING_LENGTH = 18;

interface StackHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** `close` marks a side task, such as a calculator. */
  exitAction?: 'back' | 'close';
  onExit?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  exitAction = 'back',
  onExit = navigateBack,
  children,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow(sizes.regularMinWidth);
  const isPhone = useIsNarrow(sizes.tabletMinWidth);
  const isCrowded = isPhone && children !== undefined && title.length > MAX_HEADING_LENGTH;
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={exitAction === 'back' ? ChevronLeft : X} label={t(exitAction)} onPress={onExit} />
      <View style={layoutStyles.fill}>
        <Text
          role="heading"
          variant={isNarrow || isCrowded ? 'body' : 'heading'}
          isBold
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm } });
