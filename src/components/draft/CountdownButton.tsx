import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountdownText } from '../../state/run/useCountdown';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { LifetimeSheet } from './LifetimeSheet';

interface TimeProps {
  time: string;
}

function HeaderTime({ time }: TimeProps): ReactNode {
  const isNarrow = useIsNarrow(sizes.regularMinWidth);
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useTheme().colors.surface }]}>
      {!isNarrow && <Icon source={Timer} color="textSecondary" size={16} />}
      <Text variant="caption" color="textSecondary" isBold>
        {time}
      </Text>
    </Row>
  );
}

function BannerTime({ time }: TimeProps): ReactNode {
  return (
    <Row gap="xs">
      <Icon source={Timer} color="onAccent" size={18} />
      <Text variant="control" color="onAccent" isBold>
        {time}
      </Text>
    </Row>
  );
}

function CardTime({ time }: TimeProps): ReactNode {
  const { t } = useTranslation('draft');
  return (
    <View style={styles.stacked}>
      <Text variant="caption" color="onAccent">
        {t('deletedIn')}
      </Text>
      <Text variant="title" color="onAccent">
        {time}
      </Text>
    </View>
  );
}

const VARIANTS = { header: HeaderTime, banner: BannerTime, card: CardTime };

/** Shows the time until the draft is deleted. A tap explains it and offers a longer lifetime. */
export function CountdownButton({ variant = 'header' }: { variant?: keyof typeof VARIANTS }): ReactNode {
  const { t } = useTranslation('draft');
  const time = useCountdownText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Time = VARIANTS[variant];
  return (
    <>
      <Touchable
        aria-label={`${t('deletedIn')} ${time}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Time time={time} />
      </Touchable>
      {isSheetOpen && <LifetimeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.badge },
  stacked: { alignItems: 'flex-end' },
});
