import { useEffect, useState } from 'react';
import type { ScanMode } from '@/lib/scanning/scan-mode';

/** VisionCamera closes its session asynchronously after unmount, and reports no completion. */
const CAMERA_RELEASE_MS = 300;

/** Returns the mode whose camera to mount, or null while the previous camera is being released. */
export function useMountedMode(mode: ScanMode): ScanMode | null {
  const [mountedMode, setMountedMode] = useState<ScanMode | null>(mode);
  if (mountedMode !== null && mountedMode !== mode) setMountedMode(null);

  useEffect(() => {
    const timer = setTimeout(() => setMountedMode(mode), CAMERA_RELEASE_MS);
    return () => clearTimeout(timer);
  }, [mode]);

  return mountedMode;
}
