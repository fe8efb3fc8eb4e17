import { useEffect, useState, type ReactElement } from 'react';
import { useBackButton } from '../../shared/hooks/useBackButton';
import { MessageView, ScreenFrame, ScreenLayout } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { SyncSection } from '../sync/SyncSection';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useAuthenticator, useSession, useStorageOwner } from './SessionProvider';

function SignInSteps(): ReactElement {
  const navigation = useStackNavigation();
  const owner = useStorageOwner();
  const [email, setEmail] = useState(owner?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showEmailForm = (): void => setIsCodeSent(false);
  const showCodeForm = (normalizedEmail: string): void => {
    setEmail(normalizedEmail);
    setIsCodeSent(true);
  };
  useBackButton(isCodeSent, showEmailForm);

  const isSignedIn = owner?.status === 'signedIn';
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <ScreenFrame title="Sign in" exitButton="close">
      {isCodeSent ? (
        <CodeForm email={email} onEditEmail={showEmailForm} />
      ) : (
        <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
      )}
    </ScreenFrame>
  );
}

/** Shows the account when opened while signed in, since Settings is unreachable without a move. */
export function SignInScreen(): ReactElement {
  const hasServer = useAuthenticator() !== null;
  const isSignedIn = useSession().status === 'signedIn';
  const [isAccountShown, setIsAccountShown] = useState(isSignedIn);
  if (isAccountShown && !isSignedIn) setIsAccountShown(false);

  if (!hasServer) {
    return (
      <ScreenLayout title="Sign in" exitButton="close">
        <MessageView
          title="Sign-in isn’t available"
          message="This version of Boxturtle keeps your move on this phone only."
        />
      </ScreenLayout>
    );
  }
  if (!isAccountShown) return <SignInSteps />;
  return (
    <ScreenLayout title="Your account" exitButton="close">
      <SyncSection />
    </ScreenLayout>
  );
}
