import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { credentialsSchema } from '../domain/bridge/pairing';
import type { WifiCredentials, WifiJoinResult, WifiService } from '../services/wifi';

/** Includes the time that the user takes to answer Android's dialog, for which the default of 15 s is short. */
const JOIN_TIMEOUT_SECONDS = 60;
const BIND_TIMEOUT_MS = 400;

const JOIN_RESULTS_BY_ERROR_CODE = new Map<unknown, WifiJoinResult>([
  ['userDenied', 'cancelled'],
  ['locationPermissionMissing', 'permissionDenied'],
  ['locationServicesOff', 'locationOff'],
  ['couldNotEnableWifi', 'wifiOff'],
]);

function classifyJoinError(error: unknown): WifiJoinResult {
  if (!(error instanceof Error && 'code' in error)) {
    return 'failed';
  }
  // iOS reports a network that the user joined in the system settings as an error with no code of its own.
  if (error.message.includes('already associated')) {
    return 'joined';
  }
  return JOIN_RESULTS_BY_ERROR_CODE.get(error.code) ?? 'failed';
}

async function connectToNetwork(credentials: WifiCredentials): Promise<WifiJoinResult> {
  // For invalid credentials Android throws an exception that the library does not catch, which ends the app.
  if (!credentialsSchema.allows(credentials)) {
    return 'failed';
  }
  try {
    if (Platform.OS === 'android') {
      // The library requires fine location, which Android 12 grants only when coarse location is requested too.
      const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
      await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
    }
    const { ssid, password } = credentials;
    await WifiManager.connectToProtectedWifiSSID({ ssid, password, timeout: JOIN_TIMEOUT_SECONDS });
    return 'joined';
  } catch (error) {
    return classifyJoinError(error);
  }
}

/** Never rejects: without a binding the request fails, and the caller reports an unreachable bridge. */
function setProcessBinding(isBound: boolean): Promise<void> {
  return WifiManager.forceWifiUsageWithOptions(isBound, { noInternet: true }).catch(() => undefined);
}

function waitWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void operation.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** A binding applies to the whole process and cuts it off from the relay, so it lasts only while it is used. */
function createAndroidWifi(): WifiService {
  const activeBindings = new Set<symbol>();
  /** Stays pending until a Wi-Fi exists. Callers share it, because Android allows 100 open requests. */
  let pendingRequest: Promise<void> | undefined;

  async function unbindIfUnused(): Promise<void> {
    if (activeBindings.size === 0) {
      await setProcessBinding(false);
    }
  }

  async function requestBinding(): Promise<void> {
    await setProcessBinding(true);
    pendingRequest = undefined;
    await unbindIfUnused();
  }

  return {
    async joinNetwork(credentials) {
      const result = await connectToNetwork(credentials);
      // Only a request made after the join selects the joined network.
      pendingRequest = undefined;
      // The library binds the process when it joins.
      await unbindIfUnused();
      return result;
    },

    async bindToWifi() {
      const binding = Symbol();
      activeBindings.add(binding);
      pendingRequest ??= requestBinding();
      await waitWithTimeout(pendingRequest, BIND_TIMEOUT_MS);
      return () => {
        activeBindings.delete(binding);
        void unbindIfUnused();
      };
    },
  };
}

/** iOS routes to the Wi-Fi's subnet without a binding. */
const iosWifi: WifiService = {
  joinNetwork: connectToNetwork,
  bindToWifi: async () => () => undefined,
};

export function createNativeWifi(): WifiService {
  return Platform.OS === 'android' ? createAndroidWifi() : iosWifi;
}
