import { DEFAULT_HOUSEHOLD, type Household, type MoveType } from './move';
import { getDefaultCurrencyCode } from './currencies';
import { getPresetRooms } from './presetRooms';
import type { RoomValues } from './roomSchema';

/** The choices for a new move, other than its name and date. */
export interface MoveOptions {
  moveType: MoveType;
  household: Household;
  rooms: RoomValues[];
  currency: string;
}

/** The options that the user has set explicitly. */
export interface MoveOptionEdits extends Partial<Omit<MoveOptions, 'household'>> {
  household?: Partial<Household>;
}

const COLLEGE_HOUSEHOLD: Household = {
  ...DEFAULT_HOUSEHOLD,
  hasKids: false,
  hasPets: false,
  hiresMovers: false,
};

/** An option that is absent from `edits` takes the default of the selected `moveType`. */
export function resolveMoveOptions(
  edits: MoveOptionEdits,
  deviceCurrencyCode: string | null,
): MoveOptions {
  const moveType = edits.moveType ?? 'apartment';
  const defaultHousehold = moveType === 'college' ? COLLEGE_HOUSEHOLD : DEFAULT_HOUSEHOLD;
  return {
    moveType,
    household: { ...defaultHousehold, ...edits.household },
    rooms: edits.rooms ?? getPresetRooms(moveType),
    currency: edits.currency ?? getDefaultCurrencyCode(deviceCurrencyCode),
  };
}
