/** The bridge's address on its own Wi-Fi. `EXPO_PUBLIC_BRIDGE_URL` overrides it at build time. */
export const DEFAULT_BRIDGE_URL = 'http://192.168.4.1';
