import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { Mascot } from '../../shared/artwork/Mascot';
import { spacing } from '../../shared/theme';
import { RowGroup, ScreenLayout, Text } from '../../shared/ui';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { SubscriptionSection } from '../premium/SubscriptionSection';
import { ReminderSection } from '../reminders/ReminderSection';
import { SyncSection } from '../sync/SyncSection';
import { AppearanceSection } from './AppearanceSection';
import { DeleteMoveRow } from './DeleteMoveRow';
import { MoveSection } from './MoveSection';

export function SettingsScreen(): ReactElement {
  const moveId = useCurrentMove().id;
  return (
    <ScreenLayout title="Settings">
      {/* The key closes an open sheet when sync deletes the move and another becomes current. */}
      <MoveSection key={moveId} />
      <ReminderSection />
      <SyncSection />
      <AppearanceSection />
      <SubscriptionSection />
      <RowGroup>
        <DeleteMoveRow />
      </RowGroup>
      <View style={styles.version}>
        <Mascot width={48} />
        <Text variant="caption" color="onSurfaceVariant">
          Boxturtle {appConfig.expo.version}
        </Text>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs },
});
