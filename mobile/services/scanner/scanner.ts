import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code. */
  onScan: (text: string) => void;
}

export interface Scanner {
  /** Resolves to whether camera permission is granted. */
  requestPermission(): Promise<boolean>;
  /** The camera preview; it fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
