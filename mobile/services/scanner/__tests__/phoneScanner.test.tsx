import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { phoneScanner } from '../phoneScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const { ScannerView } = phoneScanner;

it.each([true, false])('reports a camera permission with granted = %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await phoneScanner.requestPermission()).toBe(granted);
});

it('passes the text of a scanned code to onScan', () => {
  const onScan = jest.fn();
  render(<ScannerView isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'boxturtle://box/1' });

  expect(onScan).toHaveBeenCalledWith('boxturtle://box/1');
});

it.each([true, false])('sets the torch to %s', (isTorchOn) => {
  render(<ScannerView isTorchOn={isTorchOn} onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', isTorchOn);
});
