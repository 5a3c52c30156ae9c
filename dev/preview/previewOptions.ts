import type { CameraPermission } from '../../src/services/camera';
import type { WifiJoinResult } from '../../src/services/wifi';

/** Browser tests set `window.previewOptions` to choose the servers and to simulate device states. */
export interface PreviewOptions {
  bridgeUrl?: string;
  /** An empty string simulates a build without a relay. */
  relayUrl?: string;
  cameraPermission?: CameraPermission;
  hasCameraFailure?: boolean;
  wifiJoinResult?: WifiJoinResult;
  fontScale?: number;
  hasStorageFailure?: boolean;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}
