import type { RoomType } from '@boxturtle/domain';
import type { IconName } from '../../shared/ui';

export const ROOM_TYPE_ICONS: Record<RoomType, IconName> = {
  kitchen: 'coffee',
  livingRoom: 'tv',
  diningRoom: 'users',
  bedroom: 'moon',
  kidsRoom: 'smile',
  guestRoom: 'user-plus',
  bathroom: 'droplet',
  office: 'monitor',
  laundry: 'wind',
  garage: 'tool',
  storage: 'archive',
  outdoor: 'sun',
  other: 'square',
};
