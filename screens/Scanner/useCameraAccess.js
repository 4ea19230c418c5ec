// Asks for the camera when the scanner opens, and reads the answer again on return from system settings.
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useCore, useServices } from '../../contexts/CoreContext.js';

/** Returns 'granted', 'denied', or undefined while the user is being asked. */
export function useCameraAccess() {
  const { lock } = useCore();
  const { appState } = useServices();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });

  useEffect(() => {
    lock.runWithGracePeriod(requestPermission);
    return appState.subscribe((state) => state === 'active' && readPermission());
  }, [appState, lock, readPermission, requestPermission]);

  if (!permission) return undefined;
  return permission.granted ? 'granted' : 'denied';
}
