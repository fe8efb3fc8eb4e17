import type { MoveChildMetadata } from '../records/recordMetadata';

export const ESSENTIAL_CATEGORIES = [
  'personal',
  'sleep',
  'kitchen',
  'bathroom',
  'tools',
  'kids',
  'pets',
] as const;
export type EssentialCategory = (typeof ESSENTIAL_CATEGORIES)[number];

export const ESSENTIAL_CATEGORY_LABELS: Record<EssentialCategory, string> = {
  personal: 'Personal',
  sleep: 'Sleep',
  kitchen: 'Kitchen',
  bathroom: 'Bathroom',
  tools: 'Tools',
  kids: 'Kids',
  pets: 'Pets',
};

/** The stored row of a custom item, or of an edited default item (id `<moveId>:<defaultKey>`). */
export interface EssentialItemRecord extends MoveChildMetadata {
  /** Null for a custom item. */
  defaultKey: string | null;
  category: EssentialCategory;
  name: string;
  packed: boolean;
}

/** A listed item. A default item has no stored row until its first edit. */
export type EssentialItem = Omit<EssentialItemRecord, 'updatedAt' | 'deleted'>;
