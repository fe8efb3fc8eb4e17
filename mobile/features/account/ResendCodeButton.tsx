import { useEffect, useState, type ReactElement } from 'react';
import { Button, useShowToast } from '../../shared/ui';
import { useAccountRequest } from './useAccountRequest';

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
  onFailure: (message: string) => void;
}

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({
  email,
  onCodeSent,
  onFailure,
}: ResendCodeButtonProps): ReactElement {
  const showToast = useShowToast();
  const { sendRequest, isPending } = useAccountRequest(onFailure);
  const [sentTime, setSentTime] = useState(() => Date.now());
  const [clockTime, setClockTime] = useState(sentTime);

  // Derived from the clock, because timers pause while the user is in their mail app.
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((clockTime - sentTime) / 1000);
  const isWaiting = remainingSeconds > 0;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setClockTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  const resendCode = async (): Promise<void> => {
    if (!(await sendRequest((authenticator) => authenticator.requestCode(email)))) return;
    setSentTime(Date.now());
    setClockTime(Date.now());
    showToast({ message: 'A new code is on its way', icon: 'mail' });
    onCodeSent();
  };

  return (
    <Button
      label={isWaiting ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      variant="text"
      size="compact"
      disabled={isWaiting}
      isLoading={isPending}
      onPress={resendCode}
    />
  );
}
