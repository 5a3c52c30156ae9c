import { useEffect } from 'react';
import type { CameraPermission, CameraPreviewProps, CameraService } from '../../src/services/camera';

export interface FakeCamera extends CameraService {
  permission: CameraPermission;
  permissionAfterRequest: CameraPermission;
  /** The props of the mounted preview; undefined while the camera is off. */
  previewProps: CameraPreviewProps | undefined;
}

export function createFakeCamera(): FakeCamera {
  function Preview(props: CameraPreviewProps): null {
    useEffect(() => {
      camera.previewProps = props;
      return () => {
        camera.previewProps = undefined;
      };
    });
    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    permissionAfterRequest: 'granted',
    previewProps: undefined,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = camera.permissionAfterRequest;
      return camera.permission;
    },
    Preview,
  };
  return camera;
}
