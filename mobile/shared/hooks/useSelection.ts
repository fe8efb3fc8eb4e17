import xor from 'lodash/xor';
import { useState } from 'react';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  /** Enters selection mode if necessary. */
  toggleId: (id: string) => void;
  selectIds: (ids: string[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const toggleId = (id: string): void => setSelectedIds((ids) => xor(ids, [id]));
  const endSelection = (): void => setSelectedIds(null);
  return { selectedIds, toggleId, selectIds: setSelectedIds, endSelection };
}
