import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radii, sizes, spacing, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.capture', icon: ClipboardPen },
  { routeName: 'templates', labelKey: 'tabs.templates', icon: LayoutList },
  { routeName: 'tools', labelKey: 'tabs.tools', icon: Calculator },
  { routeName: 'library', labelKey: 'tabs.library', icon: Pill },
  { routeName: 'bridge', labelKey: 'tabs.bridge', icon: Keyboard },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.accentSubtle : colors.surface },
                ]}
              >
                <Icon source={icon} color={color} size={24} />
              </View>
              <Text
                variant="tab"
                color={color}
                isBold={isSelected}
                maxFontSizeMultiplier={1}
                numberOfLines={1}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentMaxWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radii.card },
});
