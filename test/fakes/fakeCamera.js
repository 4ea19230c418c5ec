// Replaces expo-camera in screen tests: a plain view, and a permission that the test sets.
import { useCallback, useState } from 'react';
import { View } from 'react-native';

export const cameraPermission = { granted: true };

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}

export function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const readPermission = useCallback(async () => {
    setPermission({ ...cameraPermission });
    return cameraPermission;
  }, []);
  return [permission, readPermission, readPermission];
}
