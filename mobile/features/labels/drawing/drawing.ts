import type { Dimensions, FittedText } from '@boxturtle/domain';
import { SYMBOL_SIZE } from '../../exports/documents/roomSymbols';

export interface Bounds extends Dimensions {
  x: number;
  y: number;
}

interface TextStyle {
  fill: string;
  fontWeight: 'normal' | 'bold';
  textAnchor: 'start' | 'middle';
}

/** Apart from `type` and `text`, the fields are SVG attributes. */
export type Shape =
  | ({ type: 'rect'; rx: number; fill: string } & Bounds)
  | { type: 'path'; d: string; transform: string; fill: string; stroke: string }
  | ({ type: 'text'; text: string; x: number; y: number; fontSize: number } & TextStyle);

/** The source of both the printed SVG and the preview on screen. */
export interface Drawing extends Dimensions {
  /** Read by screen readers. */
  description: string;
  shapes: Shape[];
}

/** The height of digits and capital letters, in em. */
export const CAP_HEIGHT = 0.72;

/** Draws `path` as wide as `bounds`, centered vertically. */
export function drawSymbol(path: string, bounds: Bounds, fill: string): Shape {
  const top = bounds.y + (bounds.height - bounds.width) / 2;
  const transform = `translate(${bounds.x} ${top}) scale(${bounds.width / SYMBOL_SIZE})`;
  return { type: 'path', d: path, transform, fill, stroke: 'none' };
}

/** Centers `lines` vertically in `bounds`. The default style is bold and left-aligned. */
export function drawLines(
  { lines, fontSize, lineHeight }: FittedText,
  bounds: Bounds,
  { fill, fontWeight = 'bold', textAnchor = 'start' }: Partial<TextStyle> & { fill: string },
): Shape[] {
  const x = textAnchor === 'middle' ? bounds.x + bounds.width / 2 : bounds.x;
  const middleBaseline = bounds.y + (bounds.height + CAP_HEIGHT * fontSize) / 2;
  return lines.map((text, index) => {
    const y = middleBaseline + (index - (lines.length - 1) / 2) * lineHeight;
    return { type: 'text', text, x, y, fontSize, fill, fontWeight, textAnchor };
  });
}
