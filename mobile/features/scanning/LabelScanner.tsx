import type { BoxLookup } from '@boxturtle/domain';
import noop from 'lodash/noop';
import { useState, type ReactElement } from 'react';
import { BoxNumberSheet } from './BoxNumberSheet';
import { CameraLayout, type CameraLayoutProps } from './camera/CameraLayout';
import { useFrameHandler } from './camera/useFrameHandler';

interface LabelScannerProps extends Omit<CameraLayoutProps, 'onFrame' | 'onTypeNumber'> {
  /** A code in view is scanned again when this value changes. */
  scanMode?: string;
  onLookup: (lookup: BoxLookup) => void;
}

/** Identifies a box by its label's QR code or by a typed number. */
export function LabelScanner({
  scanMode = '',
  onLookup,
  ...layoutProps
}: LabelScannerProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const handleFrame = useFrameHandler(scanMode, onLookup);
  return (
    <>
      <CameraLayout
        {...layoutProps}
        onFrame={isTyping ? noop : handleFrame}
        onTypeNumber={() => setIsTyping(true)}
      />
      {isTyping && (
        <BoxNumberSheet
          onSelect={(box) => onLookup({ type: 'found', box })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
