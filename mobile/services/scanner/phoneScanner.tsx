import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Scanner, ScannerViewProps } from './scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export const phoneScanner: Scanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView: PhoneScannerView,
};

function PhoneScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={BARCODE_SETTINGS}
      enableTorch={isTorchOn}
      facing="back"
      mute
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}
