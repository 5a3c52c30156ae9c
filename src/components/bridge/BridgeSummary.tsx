import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../state/bridge/useBridge';
import { useSettings } from '../../state/useSettings';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { BridgeStateBadge } from './BridgeStateBadge';
import { TargetPicker } from './TargetPicker';
import { useBridgeName } from './useBridgeName';

interface BridgeRowProps {
  subtitle: string | undefined;
  hasChevron?: boolean;
}

export function BridgeRow({ subtitle, hasChevron }: BridgeRowProps): ReactNode {
  const hasRoomForIcon = !useIsNarrow(sizes.regularMinWidth);
  return (
    <Row gap="md" style={styles.row}>
      {hasRoomForIcon && <IconTile icon={Keyboard} />}
      <Row wraps gap="xs" style={styles.details}>
        <View style={layoutStyles.shrink}>
          <Text isBold>{useBridgeName()}</Text>
          <Row gap="xs">
            <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
              {subtitle}
            </Text>
            {hasChevron && <Icon source={ChevronDown} size={16} />}
          </Row>
        </View>
        <BridgeStateBadge />
      </Row>
    </Row>
  );
}

function TargetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['bridge', 'common']);
  return (
    <Sheet
      title={t('target.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <TargetPicker />
      <Hint icon={Keyboard}>{t('target.layoutHint')}</Hint>
    </Sheet>
  );
}

/** The bridge's name, state and target. While the bridge is idle, a tap changes the target. */
export function BridgeSummary(): ReactNode {
  const { t } = useTranslation('bridge');
  const isIdle = useConnection().activity === 'idle';
  const { targetOs } = useSettings();
  const targetLabel = t('target.summary', { os: t(`target.names.${targetOs}`) });
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  return (
    <>
      <RowGroup>
        {isIdle ? (
          <Touchable accessibilityHint={t('target.change')} onPress={() => setIsChoosingTarget(true)}>
            <BridgeRow subtitle={targetLabel} hasChevron />
          </Touchable>
        ) : (
          <BridgeRow subtitle={targetLabel} />
        )}
      </RowGroup>
      {isChoosingTarget && <TargetSheet onClose={() => setIsChoosingTarget(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, justifyContent: 'space-between' },
});
