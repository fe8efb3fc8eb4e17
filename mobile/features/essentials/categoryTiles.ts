import type { EssentialCategory } from '@boxturtle/domain';
import type { IconTileProps } from '../../shared/ui';

export const ESSENTIAL_CATEGORY_TILES: Record<EssentialCategory, IconTileProps> = {
  personal: { icon: 'user', tint: 'blue' },
  sleep: { icon: 'moon', tint: 'violet' },
  kitchen: { icon: 'coffee', tint: 'green' },
  bathroom: { icon: 'droplet', tint: 'teal' },
  tools: { icon: 'tool', tint: 'olive' },
  kids: { icon: 'smile', tint: 'pink' },
  pets: { icon: 'heart', tint: 'orange' },
};
