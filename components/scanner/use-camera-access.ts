import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/lib/app-context';
import type { CameraService } from '@/lib/scanning/camera-service';

export type CameraProblem = 'undetermined' | 'denied' | 'missing' | 'failed';

type CameraAccess = { status: 'loading' | CameraProblem } | { status: 'ready'; hasTorch: boolean };

interface CameraAccessControls {
  access: CameraAccess;
  requestPermission: () => void;
  refreshAccess: () => void;
}

async function readCameraAccess(camera: CameraService): Promise<CameraAccess> {
  try {
    const [cameraInfo, permission] = await Promise.all([
      camera.findCamera(),
      camera.getPermission(),
    ]);
    if (!cameraInfo) return { status: 'missing' };
    return permission === 'granted' ? { status: 'ready', ...cameraInfo } : { status: permission };
  } catch {
    return { status: 'failed' };
  }
}

/** Reads access again in the foreground, because it can change while the user is in Settings. */
export function useCameraAccess(isAppActive: boolean): CameraAccessControls {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>({ status: 'loading' });
  const [wasRefused, setWasRefused] = useState(false);

  const refreshAccess = useCallback(() => void readCameraAccess(camera).then(setAccess), [camera]);

  useEffect(() => {
    if (isAppActive) refreshAccess();
  }, [isAppActive, refreshAccess]);

  function requestPermission(): void {
    camera.requestPermission().then(
      (permission) => {
        setWasRefused(permission !== 'granted');
        refreshAccess();
      },
      () => setAccess({ status: 'failed' }),
    );
  }

  // Android can prompt again after a first refusal, but the user has just answered.
  const isDenied = wasRefused && access.status === 'undetermined';
  return { access: isDenied ? { status: 'denied' } : access, requestPermission, refreshAccess };
}
