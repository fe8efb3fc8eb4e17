import defaultEssentials from './defaultEssentials.json';
import type { EssentialCategory } from './essentialItem';

export interface DefaultEssential {
  /** Permanent: stored item ids contain it. */
  key: string;
  category: EssentialCategory;
  name: string;
}

/** In display order. `defaultEssentials.test.ts` validates the data behind the type assertion. */
export const DEFAULT_ESSENTIALS = defaultEssentials as readonly DefaultEssential[];
