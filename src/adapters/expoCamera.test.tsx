import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, PermissionStatus } from 'expo-camera';
import { Platform } from 'react-native';
import type { CameraPreviewProps } from '../services/camera';
import { expoCamera } from './expoCamera';

function renderPreview(overrides: Partial<CameraPreviewProps> = {}): CameraPreviewProps {
  const props: CameraPreviewProps = {
    formats: ['datamatrix'],
    isTorchOn: false,
    isZoomedIn: false,
    onScan: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<expoCamera.Preview {...props} />);
  return props;
}

describe.each([
  ['getPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
] as const)('%s', (method, libraryMethod) => {
  test.each([
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    jest
      .spyOn(Camera, libraryMethod)
      .mockResolvedValue({ status, canAskAgain, granted: status === 'granted', expires: 'never' });

    expect(await expoCamera[method]()).toBe(expected);
  });
});

test('prefers the raw value to the display text of Android', () => {
  const { onScan } = renderPreview();

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { data: 'Unknown encoding', raw: '<MP/>' } });

  expect(onScan).toHaveBeenCalledWith('<MP/>');
});

test('reports a code that iOS delivers under its own type name', () => {
  const { onScan } = renderPreview({ formats: ['code39'] });

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'org.iso.Code39', data: '-01234562' } });

  expect(onScan).toHaveBeenCalledWith('-01234562');
});

test('ignores a code without a value', () => {
  const { onScan } = renderPreview();

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { data: null, raw: null } });

  expect(onScan).not.toHaveBeenCalled();
});

test('reports a camera that does not start', () => {
  const { onError } = renderPreview();

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('restarts the camera when the formats change', () => {
  const props = renderPreview({ formats: ['datamatrix'] });
  const firstView = screen.root;

  screen.rerender(<expoCamera.Preview {...props} formats={['code39']} />);

  expect(screen.root === firstView).toBe(false);
  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['code39'] });
});

test('turns the torch on without restarting the camera', () => {
  const props = renderPreview();
  const firstView = screen.root;

  screen.rerender(<expoCamera.Preview {...props} isTorchOn />);

  expect(firstView).toHaveProp('enableTorch', true);
});

test('zooms on the scale of the platform', () => {
  renderPreview({ isZoomedIn: true });

  expect(screen.root).toHaveProp('zoom', Platform.select({ ios: 0.15, android: 0.3 }));
});
