import type { CameraService } from './camera';
import type { CryptoService } from './crypto';
import type { Clock, Haptics, KeepAwake, ScreenCapture, SecureStore, SystemService } from './device';
import type { FileService } from './files';
import type { HttpTransport } from './http/httpTransport';
import type { SqlConnection } from './storage/sqlConnection';
import type { WifiService } from './wifi';

/** Everything that the app needs from outside JavaScript. Each entry point builds one. */
export interface Services {
  appVersion: string;
  bridgeUrl: string;
  /** Undefined in a build without a share relay. */
  relayUrl: string | undefined;
  openSqlConnection: () => Promise<SqlConnection>;
  httpTransport: HttpTransport;
  camera: CameraService;
  clock: Clock;
  crypto: CryptoService;
  files: FileService;
  haptics: Haptics;
  keepAwake: KeepAwake;
  screenCapture: ScreenCapture;
  secureStore: SecureStore;
  system: SystemService;
  wifi: WifiService;
}
