// Asks for the camera when the scanner opens, and reads the answer again on return from system settings.
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';

import { useCore, useServices } from '../../contexts/CoreContext.js';

/** Returns 'granted', 'denied', or undefined while the user is being asked. */
export function useCameraAccess() {
  const { lock } = useCore();
  const { appState } = useServices();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    // Android pauses the app for a request even when the permission is already granted.
    readPermission()
      .then(({ granted }) => granted || lock.runWithGracePeriod(requestPermission))
      .finally(() => setHasAsked(true));
    return appState.subscribe((state) => state === 'active' && readPermission());
  }, [appState, lock, readPermission, requestPermission]);

  if (permission?.granted) return 'granted';
  return hasAsked ? 'denied' : undefined;
}
