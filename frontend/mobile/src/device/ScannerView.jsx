import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// An inline array would recreate the scanner output on every render.
const BARCODE_FORMATS = ['qr-code'];

async function getBackCamera() {
  const backCamera = await getDefaultCameraDevice('back');
  if (!backCamera) throw new Error('No camera has the position "back"');
  return backCamera;
}

// The library's useCameraDevice does not distinguish a missing camera from one that is loading.
function useBackCamera(onError) {
  const [backCamera, setBackCamera] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    getBackCamera().then(setBackCamera, error => reportError(error));
  }, []);

  return backCamera;
}

/** Fills its parent. `onCode(text)` is called for every frame that contains a QR code. */
export function ScannerView({ isActive, isTorchOn, onCode, onError }) {
  const backCamera = useBackCamera(onError);
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const barcode = barcodes.find(({ rawValue }) => rawValue);
      if (barcode) onCode(barcode.rawValue);
    },
    onError,
  });
  if (!backCamera) return null;

  // Android reports an error for any torchMode, even "off", unless the session is running.
  const canSetTorch = isActive && isRunning && backCamera.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device={backCamera}
      isActive={isActive}
      outputs={[scannerOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
