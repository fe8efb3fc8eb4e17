import { useEffect } from 'react';
import type { Scanner, ScannerViewProps } from '../../mobile/services/scanner/scanner';
import { createEmitter } from './emitter';

export interface FakeScanner extends Scanner {
  /** The default is `granted`. */
  setPermission(permission: 'granted' | 'denied'): void;
  /** Calls `onScan` of the mounted view; wrap the call in `act`. Throws when none is mounted. */
  emitScan(text: string): void;
  isViewMounted(): boolean;
  isTorchOn(): boolean;
}

export function createFakeScanner(): FakeScanner {
  const scans = createEmitter<string>();
  let isPermissionGranted = true;
  let isViewTorchOn = false;

  function ScannerView({ isTorchOn, onScan }: ScannerViewProps): null {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    useEffect(() => {
      isViewTorchOn = isTorchOn;
    }, [isTorchOn]);
    return null;
  }

  return {
    async requestPermission() {
      return isPermissionGranted;
    },
    ScannerView,
    setPermission(permission) {
      isPermissionGranted = permission === 'granted';
    },
    emitScan(text) {
      if (!scans.hasListeners()) {
        throw new Error(`No ScannerView is mounted to receive text: ${text}`);
      }
      scans.emit(text);
    },
    isViewMounted: scans.hasListeners,
    isTorchOn: () => scans.hasListeners() && isViewTorchOn,
  };
}
