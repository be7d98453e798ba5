import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getQuadCenter } from '@/lib/aruco/geometry';
import type { Barcode, BarcodeCameraProps } from '@/lib/scanning/camera-service';

/** Cards use Code 128. The other types are read so that they get "Card not recognised". */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code128', 'ean13', 'ean8', 'upc_a', 'qr'],
};

function toBarcode({ data, cornerPoints }: BarcodeScanningResult): Barcode {
  const [first, second, third, fourth] = cornerPoints;
  const hasCorners = first && second && third && fourth;
  return { data, center: hasCorners ? getQuadCenter([first, second, third, fourth]) : null };
}

export function BarcodeCamera({
  isActive,
  isTorchOn,
  onBarcode,
  onError,
}: BarcodeCameraProps): ReactNode {
  // The `active` prop of CameraView is iOS only; unmounting releases the camera on both platforms.
  if (!isActive) return null;

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={(result) => onBarcode(toBarcode(result))}
      onMountError={({ message }) => {
        console.warn('The barcode camera session failed.', message);
        onError();
      }}
    />
  );
}
