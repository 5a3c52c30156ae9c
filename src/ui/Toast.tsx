import Check from 'lucide-react-native/icons/check';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { BAR_MAX_FONT_SCALE, radii, sizes, spacing, useTheme } from './theme';

const TOAST_DURATION_MS = 2500;

const ToastContext = createContext<(message: string) => void>(() => {
  throw new Error('useToast was called outside ToastHost');
});

/** Returns a function that briefly confirms a success. A toast outlives its screen, so it must hold no patient data. */
export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + spacing.sm;
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // A toast covers the header, so it must not stay over the screen or sheet that the next touch opens.
  function dismissOnTouch(): boolean {
    setToast(undefined);
    return false;
  }

  return (
    <ToastContext value={showToast}>
      <View onStartShouldSetResponderCapture={dismissOnTouch} style={layoutStyles.fill}>
        {children}
      </View>
      {toast && (
        <Row style={[styles.toast, { top, backgroundColor: colors.text }]}>
          <Icon source={Check} color="background" size={20} />
          <Text
            variant="control"
            color="background"
            isBold
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={layoutStyles.shrink}
          >
            {toast.message}
          </Text>
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.contentMaxWidth - 2 * spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
});
