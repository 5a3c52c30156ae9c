import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraPermission, CameraPreviewProps, CameraService } from '../services/camera';

/** About 2x on a common phone. The factor is `maxFactor ** zoom` on iOS and `maxFactor * zoom` on Android. */
const ZOOMED_IN_LEVEL = Platform.OS === 'ios' ? 0.15 : 0.3;

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function CameraPreview({ formats, isTorchOn, isZoomedIn, onScan, onError }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      // Android reads `barcodeTypes` only when the camera starts.
      key={formats.join()}
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: [...formats] }}
      enableTorch={isTorchOn}
      zoom={isZoomedIn ? ZOOMED_IN_LEVEL : 0}
      // On Android `data` is display text, which can be "Unknown encoding" for a Latin-1 code. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => {
        const payload = raw || data;
        if (payload) {
          onScan(payload);
        }
      }}
      onMountError={() => onError()}
    />
  );
}

export const expoCamera: CameraService = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
