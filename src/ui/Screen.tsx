import { createContext, type PropsWithChildren, type ReactNode, useContext, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, layoutStyles } from './Layout';
import { MaxFontScaleContext } from './Text';
import { BAR_MAX_FONT_SCALE, radii, sizes, spacing, useTheme } from './theme';

/** The height of the actions that are pinned between the scrolling content and the keyboard. */
export const FooterHeightContext = createContext(0);

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Holds the primary action. It is pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Widens the footer to the window, below content in several panes. */
  isFullWidth?: boolean;
}

export function Screen({ header, footer, isFullWidth, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const footerColors = { backgroundColor: colors.surface, boxShadow: `0 -2px 12px ${colors.shadow}` };
  return (
    <View style={[layoutStyles.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{header}</MaxFontScaleContext>
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={layoutStyles.fill}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, footerColors, { paddingBottom: insets.bottom }]}>
            <Column
              gap="sm"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[layoutStyles.page, styles.footerContent, isFullWidth && styles.fullWidth]}
            >
              <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </Column>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Keeps the focused field above the keyboard and the footer. Also serves as a list's `renderScrollComponent`. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  const bottomOffset = useContext(FooterHeightContext) + sizes.caretClearance;
  return (
    <KeyboardAwareScrollView
      // Scrolling back would move the form under a finger that aims at the next control.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      bottomOffset={bottomOffset}
      {...props}
    />
  );
}

/** The scrolling body of a screen, with the page's margins and spacing. */
export function ScreenContent({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <KeyboardScrollView contentContainerStyle={layoutStyles.grow}>
      <Column style={[layoutStyles.page, styles.content, { paddingBottom }]}>{children}</Column>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs },
  footer: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  footerContent: { paddingVertical: spacing.md },
  fullWidth: { maxWidth: '100%' },
});
