import type { MoveType } from '@boxturtle/domain';
import type { IconTileProps } from '../../shared/ui';

export const MOVE_TYPE_TILES: Record<MoveType, IconTileProps> = {
  apartment: { icon: 'key', tint: 'blue' },
  house: { icon: 'home', tint: 'pink' },
  longDistance: { icon: 'map', tint: 'teal' },
  college: { icon: 'book-open', tint: 'violet' },
  downsizing: { icon: 'minimize-2', tint: 'orange' },
  military: { icon: 'star', tint: 'olive' },
};

export const MOVE_TYPE_DESCRIPTIONS: Record<MoveType, string> = {
  apartment: 'Lease, notice and your deposit',
  house: 'Closing dates and property tasks',
  longDistance: 'License, schools and state taxes',
  college: 'Dorm, meal plan and roommate',
  downsizing: 'What to keep, sell and pass on',
  military: 'Orders, allowances and base housing',
};
