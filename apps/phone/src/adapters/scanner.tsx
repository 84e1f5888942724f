import type { ScannerProps } from '@turnout/client/platform/scanner.ts';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';

export function Scanner({ onScan, onFailure }: ScannerProps): ReactElement | null {
  const [isPermitted, setIsPermitted] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsPermitted(true) : onFailure('denied')),
      () => onFailure('unavailable'),
    );
  }, [onFailure]);

  if (!isPermitted) return null;
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onFailure('unavailable')}
    />
  );
}
