import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { Button, Sheet, Text } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useSession } from './SessionProvider';

function SessionExpiredSheet(): ReactElement {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = (): void => setIsOpen(false);
  const openSignIn = (): void => {
    closeSheet();
    navigation.navigate('SignIn');
  };

  return (
    <Sheet title="Please sign in again" isOpen={isOpen} onClose={closeSheet}>
      <Text color="onSurfaceVariant">
        You’ve been signed out, so sync is paused. Everything is safe on this phone and will sync
        once you’re back in.
      </Text>
      <View style={styles.actions}>
        <Button label="Sign in again" onPress={openSignIn} />
        <Button label="Not now" variant="secondary" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

/** Asks when the session expires, and again at each launch until the user signs in or out. */
export function SessionExpiredPrompt(): ReactElement | null {
  return useSession().status === 'expired' ? <SessionExpiredSheet /> : null;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
