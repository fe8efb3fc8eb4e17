import type { BoxRoom } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, radii, spacing } from '../../../shared/theme';
import { SectionLabel, Text } from '../../../shared/ui';

/** Uses the room's color from the light palette, which matches the tape on `BoxTile`. */
export function DestinationPanel({ room }: { room: BoxRoom }): ReactElement {
  return (
    <View
      accessible
      role="heading"
      aria-label={`Goes to ${room.name}`}
      style={[styles.panel, { backgroundColor: COLORS.light[room.color] }]}
    >
      <SectionLabel color="onMedia">Goes to</SectionLabel>
      <Text variant={room.name.length > 12 ? 'title' : 'countdown'} color="onMedia">
        {room.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.input },
});
