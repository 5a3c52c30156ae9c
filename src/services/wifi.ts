export interface WifiCredentials {
  ssid: string;
  password: string;
}

export type WifiJoinResult =
  'joined' | 'cancelled' | 'permissionDenied' | 'locationOff' | 'wifiOff' | 'failed';

export interface WifiService {
  /** Asks for any permission that joining needs, then joins. Never rejects. */
  joinNetwork(credentials: WifiCredentials): Promise<WifiJoinResult>;
  /**
   * Routes the app's traffic over the current Wi-Fi until the returned function is called, because Android
   * routes around a network without internet. Calls may overlap. Resolves within 500 ms and never rejects.
   */
  bindToWifi(): Promise<() => void>;
}
