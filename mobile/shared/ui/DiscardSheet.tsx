import type { ReactElement } from 'react';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
