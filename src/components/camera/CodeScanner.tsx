import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeFormat } from '../../services/camera';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { darkTheme, radii, sizes, spacing, tones, useTheme } from '../../ui/theme';
import { CameraImage } from './CameraImage';
import { CameraUnavailableState, type ManualAlternative } from './CameraUnavailableState';
import { useCameraAccess } from './useCameraAccess';

const FEEDBACK_ICONS = { success: Check, caution: Info, danger: CircleAlert };

export interface ScanFeedback {
  tone: keyof typeof FEEDBACK_ICONS;
  message: string;
}

interface CodeScannerProps {
  formats: readonly CodeFormat[];
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  /** Says what to aim at. */
  hint: string;
  /** The outcome of the last scan, shown in place of `hint`. */
  feedback?: ScanFeedback;
  /** A button for the way without a camera, shown in every state. */
  manualAlternative?: ManualAlternative;
  /** Leaves room for content below. Otherwise the image grows into the free height. */
  isCompact?: boolean;
}

function ScanCaption({ hint, feedback }: Pick<CodeScannerProps, 'hint' | 'feedback'>): ReactNode {
  const { colors } = useTheme();
  const color = tones[feedback?.tone ?? 'neutral'].foreground;
  const backgroundColor = feedback ? colors[tones[feedback.tone].background] : colors.surface;
  return (
    <Row gap="md" aria-live="polite" style={[styles.caption, { backgroundColor }]}>
      <Icon source={feedback ? FEEDBACK_ICONS[feedback.tone] : ScanLine} color={color} />
      <Text variant="control" color={color} isBold={feedback !== undefined} style={layoutStyles.fill}>
        {feedback?.message ?? hint}
      </Text>
    </Row>
  );
}

/** The camera with its permission states. Belongs in a `ScreenContent`; a sheet lacks the screen's focus. */
export function CodeScanner({
  formats,
  onScan,
  hint,
  feedback,
  manualAlternative,
  isCompact,
}: CodeScannerProps): ReactNode {
  const { status, requestAccess, reportFailure } = useCameraAccess();
  if (status !== 'granted' && status !== 'checking') {
    return (
      <CameraUnavailableState
        status={status}
        manualAlternative={manualAlternative}
        isCompact={isCompact}
        onRequestAccess={requestAccess}
      />
    );
  }
  return (
    <Column style={!isCompact && layoutStyles.grow}>
      <View style={styles.card}>
        <View style={styles.image}>
          {status === 'granted' && <CameraImage formats={formats} onScan={onScan} onError={reportFailure} />}
        </View>
        <ScanCaption hint={hint} feedback={feedback} />
      </View>
      {manualAlternative && (
        <Button icon={Keyboard} variant="secondary" isCompact={isCompact} {...manualAlternative} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: sizes.contentMaxWidth, borderRadius: radii.card, overflow: 'hidden' },
  image: { flexGrow: 1, minHeight: 190, backgroundColor: darkTheme.colors.surface },
  caption: { minHeight: sizes.primaryButton, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
