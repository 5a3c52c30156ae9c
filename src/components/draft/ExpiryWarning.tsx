import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../state/appContext';
import { useCountdownText, useIsExpiryNear } from '../../state/run/useCountdown';
import { useRunActions } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/Layout';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { BAR_MAX_FONT_SCALE, radii, spacing, useTheme } from '../../ui/theme';

export function ExpiryWarning(): ReactNode {
  return useIsExpiryNear() && <WarningBar />;
}

/** Covers the header. In the layout flow it would move the rows under the user's finger. */
function WarningBar(): ReactNode {
  const { t } = useTranslation('draft');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { restartCountdown } = useRunActions();
  const top = useSafeAreaInsets().top + 2;
  const message = t('expiryWarning', { time: useCountdownText() });

  const announceWarning = useEffectEvent(() => {
    haptics.playEffect('warning');
    AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceWarning(), []);

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <Row style={[styles.bar, { top, backgroundColor: colors.warningFill }]}>
        <Icon source={Timer} color="onWarningFill" />
        <Text variant="control" color="onWarningFill" isBold style={layoutStyles.fill}>
          {message}
        </Text>
        <Button label={t('keep')} variant="surface" isCompact onPress={restartCountdown} />
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    padding: 6,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
});
