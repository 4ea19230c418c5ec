// The camera with its frame and controls, or the explanation when the camera is not available.
import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/AppearanceContext.js';
import { useCoreState, useIsUnlocked } from '../../hooks/useCoreState.js';
import { CameraOverlay } from './CameraOverlay.js';
import { CameraUnavailable } from './CameraUnavailable.js';
import { useCameraAccess } from './useCameraAccess.js';
import { useCodeSources } from './useCodeSources.js';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** `onText(text, source)` returns true when scanning is over, and throws to refuse a code. */
export function CodeReader({ hint, onText, children }) {
  const backgroundColor = usePalette().cameraBackground;
  const isFocused = useIsFocused();
  const isUnlocked = useIsUnlocked();
  const isOnScreen = !useCoreState('lock', 'isInBackground') && isFocused && isUnlocked;
  const permissionStatus = useCameraAccess();
  const sources = useCodeSources(onText);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permissionStatus === 'denied' || hasFailed) {
    return (
      <CameraUnavailable reason={hasFailed ? 'failed' : 'denied'} sources={sources}>
        {children}
      </CameraUnavailable>
    );
  }

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {isOnScreen && <StatusBar style="light" />}
      {isOnScreen && permissionStatus === 'granted' && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={sources.readBarcode}
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <CameraOverlay
        hint={hint}
        sources={sources}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      >
        {children}
      </CameraOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
