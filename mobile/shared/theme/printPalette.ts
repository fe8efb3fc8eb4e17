import type { RoomColor } from '@boxturtle/domain';
import { COLORS } from './colors';

/** A print web view has only system fonts. Android substitutes Roboto for each of these. */
export const PRINT_FONT_FAMILY = 'Helvetica, Arial, sans-serif';

export const PRINT_COLORS = {
  paper: '#FFFFFF',
  text: '#000000',
  secondaryText: COLORS.light.onSurfaceVariant,
  accent: COLORS.light.accent,
  accentContainer: COLORS.light.accentContainer,
  divider: '#D3D5D0',
  cutLine: '#9AA09C',
  fragile: '#C8161D',
};

/** More saturated than the screen's tints, so that they stay distinct at a distance. */
export const PRINT_ROOM_COLORS: Record<RoomColor, { background: string; foreground: string }> = {
  green: { background: '#17803F', foreground: PRINT_COLORS.paper },
  violet: { background: '#7440C9', foreground: PRINT_COLORS.paper },
  blue: { background: '#1660D6', foreground: PRINT_COLORS.paper },
  pink: { background: '#FA8FC0', foreground: PRINT_COLORS.text },
  teal: { background: '#45CBD6', foreground: PRINT_COLORS.text },
  orange: { background: '#FA9A23', foreground: PRINT_COLORS.text },
  olive: { background: '#BCC63C', foreground: PRINT_COLORS.text },
  gray: { background: '#5B625F', foreground: PRINT_COLORS.paper },
};
