import { useState, type ReactElement } from 'react';
import { ConfirmationSheet, FieldError, ListRow, useShowToast } from '../../shared/ui';
import { useAccountRequest } from './useAccountRequest';

interface DeleteAccountRowProps {
  email: string;
  userId: string;
}

export function DeleteAccountRow({ email, userId }: DeleteAccountRowProps): ReactElement {
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { sendRequest, isPending } = useAccountRequest(setErrorMessage);

  const openSheet = (): void => {
    setErrorMessage(undefined);
    setIsSheetOpen(true);
  };

  const deleteAccount = async (): Promise<void> => {
    const isDeleted = await sendRequest((authenticator) => authenticator.deleteAccount(userId));
    if (isDeleted) showToast({ message: 'Your account was deleted', icon: 'check' });
  };

  return (
    <>
      <ListRow
        icon="user-x"
        tint="red"
        title="Delete account"
        trailing={null}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Delete your account?"
        message={`This erases every move and photo backed up for ${email} and signs out all your phones. It can’t be undone. The copy on this phone stays, and a subscription runs until you cancel it in your app store.`}
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        isConfirming={isPending}
        onConfirm={deleteAccount}
        onClose={() => setIsSheetOpen(false)}
      >
        <FieldError message={errorMessage} />
      </ConfirmationSheet>
    </>
  );
}
