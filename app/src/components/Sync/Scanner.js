import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { radius } from '../../theme/index.js';
import { Notice } from '../ui/index.js';

export const canScan = true;

/** Reports each QR code once, though the camera sees it many times a second. */
export function Scanner({ onScan }) {
  const [permission] = useCameraPermissions({ request: true });
  const last = useRef(null);
  if (!permission) return null;
  if (!permission.granted) {
    return (
      <Notice
        message="Allow the camera to scan the QR code, or type the code instead."
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    );
  }
  return (
    <CameraView
      aria-label="Camera"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => {
        if (data !== last.current) onScan(data);
        last.current = data;
      }}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.card },
});
