import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraPreviewProps } from '../../services/camera';
import { useServices } from '../../state/appContext';
import { useAppStateChange } from '../../state/useAppStateChange';
import { Icon, type IconSource } from '../../ui/Icon';
import { radii, sizes, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Viewfinder } from './Viewfinder';

interface CameraSwitchProps {
  label: string;
  icon: IconSource;
  side: 'left' | 'right';
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function CameraSwitch({ label, icon, side, isOn, onChange }: CameraSwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.switch, { [side]: spacing.sm, backgroundColor: isOn ? colors.accent : colors.surface }]}
    >
      <Icon source={icon} color={isOn ? 'onAccent' : 'accent'} />
    </Touchable>
  );
}

/** The live image with its controls. It fills the parent; the camera runs only while the screen is in front. */
export function CameraImage(props: Pick<CameraPreviewProps, 'formats' | 'onScan' | 'onError'>): ReactNode {
  const { t } = useTranslation('scanner');
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  useAppStateChange((appState) => setIsInBackground(appState === 'background'));
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        {isFocused && !isInBackground && (
          <camera.Preview {...props} isTorchOn={isTorchOn} isZoomedIn={isZoomedIn} />
        )}
      </View>
      <View aria-hidden style={styles.viewfinder}>
        <Viewfinder shape={props.formats.includes('code39') ? 'wide' : 'square'} />
      </View>
      <CameraSwitch
        label={t('camera.torch')}
        icon={Flashlight}
        side="left"
        isOn={isTorchOn}
        onChange={setIsTorchOn}
      />
      <CameraSwitch
        label={t('camera.zoom')}
        icon={isZoomedIn ? ZoomOut : ZoomIn}
        side="right"
        isOn={isZoomedIn}
        onChange={setIsZoomedIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    top: '10%',
    left: '15%',
    right: '15%',
    bottom: sizes.touchTarget + spacing.lg,
    pointerEvents: 'none',
  },
  switch: {
    position: 'absolute',
    bottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
