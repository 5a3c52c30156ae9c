import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BridgeStateBadge } from '../../components/bridge/BridgeStateBadge';
import { useBridgeName } from '../../components/bridge/useBridgeName';
import { getLinkStates, type LinkState } from '../../domain/bridge/bridgeState';
import { useAppContext } from '../../state/appContext';
import { useConnection } from '../../state/bridge/useBridge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, type IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { BAR_MAX_FONT_SCALE, type ColorName, radii, spacing, useTheme } from '../../ui/theme';

const TILE_SIZE = 48;

const LINK_APPEARANCES: Record<LinkState, { color: ColorName; icon: IconSource }> = {
  up: { color: 'success', icon: Check },
  down: { color: 'danger', icon: X },
  unknown: { color: 'border', icon: Ellipsis },
};

function LinkLine({ label, state }: { label: string; state: LinkState }): ReactNode {
  const { t } = useTranslation('bridge');
  const { colors } = useTheme();
  const { color, icon } = LINK_APPEARANCES[state];
  return (
    <View accessible role="img" aria-label={`${label}: ${t(`links.${state}`)}`} style={styles.link}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
      <View style={[styles.line, { backgroundColor: colors[color] }]} />
      <Icon source={icon} color={color} size={20} />
    </View>
  );
}

/** The path of a report: phone, Wi-Fi, bridge, USB, target device. */
export function ConnectionCard(): ReactNode {
  const { t } = useTranslation('bridge');
  const { wifi, usb } = getLinkStates(useConnection().link);
  const isTyping = useStore(
    useAppContext().bridgeStores.sendStore,
    ({ progress }) => progress.phase === 'typing',
  );
  return (
    <Card>
      <Row wraps>
        <Text role="heading" variant="heading" style={[layoutStyles.grow, layoutStyles.shrink]}>
          {useBridgeName()}
        </Text>
        <BridgeStateBadge />
      </Row>
      <View style={styles.path}>
        <IconTile icon={Smartphone} size={TILE_SIZE} />
        <LinkLine label={t('links.wifi')} state={wifi} />
        <IconTile icon={Keyboard} size={TILE_SIZE} tone={wifi === 'up' ? 'accent' : 'neutral'} />
        <LinkLine label={t('links.usb')} state={usb} />
        <IconTile icon={Monitor} size={TILE_SIZE} tone={usb === 'up' ? 'accent' : 'neutral'} />
      </View>
      {isTyping && (
        <Button
          label={t('showSend')}
          variant="secondary"
          isCompact
          onPress={() => router.navigate('/send')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, alignItems: 'center', gap: 2 },
  line: { alignSelf: 'stretch', height: 2, marginHorizontal: spacing.sm, borderRadius: radii.pill },
});
