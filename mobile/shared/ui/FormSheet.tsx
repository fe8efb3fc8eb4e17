import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'isOpen'> {
  hasUnsavedChanges: boolean;
}

/**
 * A sheet that is open while mounted, and asks before a dismissal discards changes. `children`
 * unmount during the prompt, so the caller holds the form state.
 */
export function FormSheet({ hasUnsavedChanges, onClose, ...props }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return <DiscardSheet isOpen onConfirm={onClose} onClose={() => setIsConfirming(false)} />;
  }
  return (
    <Sheet {...props} isOpen onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose} />
  );
}
