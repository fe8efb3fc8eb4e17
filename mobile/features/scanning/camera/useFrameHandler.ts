import { ScanDeduplicator, type BoxLookup } from '@boxturtle/domain';
import { useEffect, useState } from 'react';
import { useStackNavigation } from '../../common/routes';
import { useAccountStorage } from '../../common/useAccountStorage';
import { useReportError } from '../../common/useReportError';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { findScannedBox } from '../findLinkedBox';

/**
 * Returns the camera's per-frame callback. It calls `onLookup` once each time that a code enters
 * the view, and again for a code in view when `scanMode` changes.
 */
export function useFrameHandler(
  scanMode: string,
  onLookup: (lookup: BoxLookup) => void,
): (text: string) => void {
  const navigation = useStackNavigation();
  const { recordStore } = useAccountStorage();
  const moveId = useCurrentMove().id;
  const reportError = useReportError();
  const [deduplicator] = useState(() => new ScanDeduplicator());

  // Otherwise a label that is still in view would open its box again as soon as the form closes.
  useEffect(
    () => navigation.addListener('focus', () => deduplicator.extendLastScan(Date.now())),
    [navigation, deduplicator],
  );

  return (text) => {
    if (!deduplicator.recordFrame(`${scanMode}:${text}`, Date.now())) return;
    recordStore
      .runQuery((database) => findScannedBox(database, text, moveId))
      .then(onLookup, (error: unknown) => reportError(error, 'That scan didn’t work. Try again.'));
  };
}
