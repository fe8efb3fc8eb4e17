import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../shared/theme';
import { Button, MessageView, ScrollBody } from '../shared/ui';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollBody>
        <MessageView
          title="Something went wrong"
          message="Nothing has been erased. Try again, and if it keeps happening, free up some space on your phone or update Boxturtle."
        >
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
        </MessageView>
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
