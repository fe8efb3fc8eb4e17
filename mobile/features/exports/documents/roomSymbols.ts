import type { RoomColor } from '@boxturtle/domain';

/** The width and height of each path's coordinate system. */
export const SYMBOL_SIZE = 24;

/** A shape for each room color, so that labels and door signs also match in black and white. */
export const ROOM_SYMBOLS: Record<RoomColor, { name: string; path: string }> = {
  green: { name: 'circle', path: 'M1 12a11 11 0 1 0 22 0a11 11 0 1 0 -22 0z' },
  violet: { name: 'triangle', path: 'M12 1L24 22H0z' },
  blue: { name: 'square', path: 'M2 2H22V22H2z' },
  pink: {
    name: 'heart',
    path: 'M12 23C5 17 0 13 0 8C0 1 9 -1 12 6C15 -1 24 1 24 8C24 13 19 17 12 23z',
  },
  teal: { name: 'diamond', path: 'M12 0L23 12L12 24L1 12z' },
  orange: {
    name: 'star',
    path: 'M12 0L15.4 8L24 8.7L17.5 14.4L19.4 23L12 18.4L4.6 23L6.5 14.4L0 8.7L8.6 8z',
  },
  olive: { name: 'plus', path: 'M8 1H16V8H23V16H16V23H8V16H1V8H8z' },
  gray: { name: 'moon', path: 'M11 1A11 11 0 1 0 23 13A8.6 8.6 0 0 1 11 1z' },
};
