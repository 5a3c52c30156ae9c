import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { createNativeWifi } from './nativeWifi';

jest.mock('react-native-wifi-reborn', () => ({
  connectToProtectedWifiSSID: jest.fn(),
  forceWifiUsageWithOptions: jest.fn(),
}));

const CREDENTIALS = { ssid: 'Bridge-1234', password: 'correct-horse' };

const library = jest.mocked(WifiManager);
const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple');

/** Models the process binding of the library's Android module. */
class FakeConnectivityManager {
  hasWifi = true;
  isProcessBound = false;
  readonly pendingRequests: (() => void)[] = [];

  async setProcessBinding(isBound: boolean): Promise<void> {
    if (isBound && !this.hasWifi) {
      await new Promise<void>((resolve) => this.pendingRequests.push(resolve));
    }
    this.isProcessBound = isBound;
  }

  async joinNetwork(): Promise<void> {
    this.hasWifi = true;
    this.isProcessBound = true;
  }
}

let connectivity: FakeConnectivityManager;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  connectivity = new FakeConnectivityManager();
  requestPermissions.mockImplementation();
  library.connectToProtectedWifiSSID.mockImplementation(() => connectivity.joinNetwork());
  library.forceWifiUsageWithOptions.mockImplementation((isBound) => connectivity.setProcessBinding(isBound));
});

test('joins with the credentials and a timeout of 60 seconds', async () => {
  expect(await createNativeWifi().joinNetwork(CREDENTIALS)).toBe('joined');
  expect(library.connectToProtectedWifiSSID).toHaveBeenCalledWith({ ...CREDENTIALS, timeout: 60 });
});

test.each([
  ['userDenied', 'user denied.', 'cancelled'],
  ['locationPermissionMissing', 'Location permission is not granted', 'permissionDenied'],
  ['locationServicesOff', 'Location service is turned off', 'locationOff'],
  ['couldNotEnableWifi', 'The user has to enable wifi manually.', 'wifiOff'],
  ['didNotFindNetwork', 'Network not found', 'failed'],
  ['unableToConnect', 'Unable to connect', 'failed'],
  ['unableToConnect', 'already associated.', 'joined'],
])('maps error %s with message "%s" to %s', async (code, message, expected) => {
  library.connectToProtectedWifiSSID.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await createNativeWifi().joinNetwork(CREDENTIALS)).toBe(expected);
});

test.each([{ password: 'Paßwort-123' }, { password: 'short' }, { ssid: '' }, { ssid: 'ü'.repeat(17) }])(
  'keeps the invalid credentials %j from the native module',
  async (changes) => {
    expect(await createNativeWifi().joinNetwork({ ...CREDENTIALS, ...changes })).toBe('failed');
    expect(library.connectToProtectedWifiSSID).not.toHaveBeenCalled();
  },
);

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('joins without a location permission', async () => {
    await createNativeWifi().joinNetwork(CREDENTIALS);

    expect(requestPermissions).not.toHaveBeenCalled();
  });

  test('never calls the binding function, which exists only on Android', async () => {
    const wifi = createNativeWifi();
    await wifi.joinNetwork(CREDENTIALS);
    const releaseBinding = await wifi.bindToWifi();

    releaseBinding();

    expect(library.forceWifiUsageWithOptions).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  async function bindWithoutWifi(wifi = createNativeWifi()): Promise<() => void> {
    connectivity.hasWifi = false;
    const binding = wifi.bindToWifi();
    await jest.advanceTimersByTimeAsync(500);
    return binding;
  }

  test('requests coarse and fine location together', async () => {
    await createNativeWifi().joinNetwork(CREDENTIALS);

    expect(requestPermissions).toHaveBeenCalledWith([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });

  test('removes the binding that joining leaves behind', async () => {
    await createNativeWifi().joinNetwork(CREDENTIALS);

    expect(connectivity.isProcessBound).toBe(false);
  });

  test('stays bound while one of two bindings remains', async () => {
    const wifi = createNativeWifi();
    const releaseFirstBinding = await wifi.bindToWifi();
    await wifi.bindToWifi();

    releaseFirstBinding();

    expect(connectivity.isProcessBound).toBe(true);
  });

  test('unbinds after the last binding is released', async () => {
    const releaseBinding = await createNativeWifi().bindToWifi();

    releaseBinding();

    expect(connectivity.isProcessBound).toBe(false);
  });

  test('resolves within 500 ms when there is no Wi-Fi', async () => {
    expect(await bindWithoutWifi()).toBeInstanceOf(Function);
  });

  test('resolves when the binding fails', async () => {
    library.forceWifiUsageWithOptions.mockRejectedValue(new Error('Failed to get the ConnectivityManager.'));

    expect(await createNativeWifi().bindToWifi()).toBeInstanceOf(Function);
  });

  test('keeps one native request open while there is no Wi-Fi', async () => {
    const wifi = createNativeWifi();

    await bindWithoutWifi(wifi);
    await bindWithoutWifi(wifi);

    expect(connectivity.pendingRequests).toHaveLength(1);
  });

  test('unbinds when a request completes after its release', async () => {
    const releaseBinding = await bindWithoutWifi();
    releaseBinding();

    connectivity.pendingRequests.forEach((completeRequest) => completeRequest());
    await jest.advanceTimersByTimeAsync(0);

    expect(connectivity.isProcessBound).toBe(false);
  });

  test('binds to a joined network while an earlier request is still pending', async () => {
    const wifi = createNativeWifi();
    const releaseBinding = await bindWithoutWifi(wifi);
    releaseBinding();
    await wifi.joinNetwork(CREDENTIALS);

    await wifi.bindToWifi();

    expect(connectivity.isProcessBound).toBe(true);
  });
});
