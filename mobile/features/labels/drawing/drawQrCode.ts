import times from 'lodash/times';
import { create as createQrCode } from 'qrcode';
import { PRINT_COLORS } from '../../../shared/theme/printPalette';
import type { Bounds, Shape } from './drawing';

/**
 * Level Q recovers a code that is 25% damaged. Scanners read any mask, and a fixed one avoids
 * scoring all eight.
 */
const QR_CODE_OPTIONS = { errorCorrectionLevel: 'Q', maskPattern: 2 } as const;

/** Fills the square `bounds`; the caller leaves the quiet zone around it. */
export function drawQrCode(text: string, bounds: Bounds): Shape {
  // One byte segment skips the search for an optimal segmentation, and gives all codes one size.
  const segment = { mode: 'byte', data: new TextEncoder().encode(text) } as const;
  const { size, data } = createQrCode([segment], QR_CODE_OPTIONS).modules;
  const rowPaths = times(size, (rowIndex) => {
    const bits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    const commands = bits.replace(/1+|0+/g, (run) =>
      run.startsWith('1') ? `h${run.length}` : `m${run.length} 0`,
    );
    return `M0 ${rowIndex + 0.5}${commands}`;
  });
  return {
    type: 'path',
    d: rowPaths.join(''),
    transform: `translate(${bounds.x} ${bounds.y}) scale(${bounds.width / size})`,
    fill: 'none',
    stroke: PRINT_COLORS.text,
  };
}
