import type { ComponentType } from 'react';

/** After `denied` the app may ask again; after `blocked` only the system settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type CodeFormat = 'datamatrix' | 'code39' | 'ean13' | 'qr';

export interface CameraPreviewProps {
  formats: readonly CodeFormat[];
  isTorchOn: boolean;
  isZoomedIn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs while this component is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
