import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Button, Icon, Text } from '../../../shared/ui';

export function CameraDeniedView({ onOpenSettings }: { onOpenSettings: () => void }): ReactElement {
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      <Icon name="camera-off" size={36} color="onSurfaceVariant" />
      <Text role="heading" variant="heading" align="center">
        Camera access is off
      </Text>
      <Text color="onSurfaceVariant" align="center">
        Allow the camera in Settings to scan labels. You can still type a box’s number.
      </Text>
      <Button label="Open Settings" onPress={onOpenSettings} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  button: { marginTop: spacing.sm },
});
