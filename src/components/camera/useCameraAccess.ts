import { useEffect, useState } from 'react';
import type { CameraPermission, CameraService } from '../../services/camera';
import { useServices } from '../../state/appContext';
import { useAppStateChange } from '../../state/useAppStateChange';

export type CameraStatus = CameraPermission | 'checking' | 'failed';

interface CameraAccess {
  status: CameraStatus;
  requestAccess: () => void;
  reportFailure: () => void;
}

async function requestPermissionOnFirstUse(camera: CameraService): Promise<CameraPermission> {
  const permission = await camera.getPermission();
  return permission === 'undetermined' ? camera.requestPermission() : permission;
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const reportFailure = (): void => setStatus('failed');

  useEffect(() => {
    requestPermissionOnFirstUse(camera).then(setStatus, () => setStatus('failed'));
  }, [camera]);

  // The user can return from the system settings with another permission.
  useAppStateChange((appState) => {
    if (appState === 'active' && status !== 'checking') {
      camera.getPermission().then(setStatus, reportFailure);
    }
  });

  return {
    status,
    requestAccess: () => void camera.requestPermission().then(setStatus, reportFailure),
    reportFailure,
  };
}
