import X from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './Layout';
import { FooterHeightContext, KeyboardScrollView } from './Screen';
import { SheetCloseLabelContext, SheetPortal } from './SheetHost';
import { MaxFontScaleContext, Text } from './Text';
import { BAR_MAX_FONT_SCALE, radii, spacing, useTheme } from './theme';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for the close button, a tap outside and Android back. */
  onClose: () => void;
  /** Actions, pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet, open while mounted. Its content has the app's contexts, but not those of the calling screen. */
export function Sheet(props: SheetProps): ReactNode {
  // Runs before the content mounts, so a field of the sheet can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const SLIDE_DISTANCE = 80;

function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const closeLabel = useContext(SheetCloseLabelContext);
  const [footerHeight, setFooterHeight] = useState(0);
  useAndroidBack(onClose);

  // withTiming skips to the end under Reduce Motion.
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 160 })), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <View style={styles.overlay}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layoutStyles.fill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[layoutStyles.grow, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.background,
              outlineColor: colors.divider,
              paddingBottom: insets.bottom,
            },
            slideStyle,
          ]}
        >
          <Row style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label={closeLabel} onPress={onClose} />
          </Row>
          <FooterHeightContext value={footerHeight}>
            <KeyboardScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {children}
            </KeyboardScrollView>
          </FooterHeightContext>
          {footer && (
            <Column
              gap="sm"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer}
            >
              <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    outlineStyle: 'solid',
    outlineWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
