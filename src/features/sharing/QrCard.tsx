import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { lightTheme, radii, spacing } from '../../ui/theme';

const QR_CODE_SIZE = 184;

interface QrCardProps {
  title: string;
  link: string;
  remainingMinutes: number;
}

export function QrCard({ title, link, remainingMinutes }: QrCardProps): ReactNode {
  const { t } = useTranslation('sharing');
  const remainingTime = { hours: Math.floor(remainingMinutes / 60), minutes: remainingMinutes % 60 };
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" isCentered numberOfLines={3}>
        {title}
      </Text>
      <View accessible role="img" aria-label={t('share.qrCode')} style={styles.quietZone}>
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={lightTheme.colors.text}
          backgroundColor={lightTheme.colors.surface}
        />
      </View>
      <Column gap="xs" style={styles.expiry}>
        <Badge icon={Timer} label={t('share.deletedIn', remainingTime)} />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('share.deletedOnDownload')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  // The code stays dark on light in dark mode, because some scanners cannot read an inverted one.
  quietZone: { padding: spacing.lg, borderRadius: radii.control, backgroundColor: lightTheme.colors.surface },
  expiry: { alignItems: 'center', maxWidth: '100%' },
});
