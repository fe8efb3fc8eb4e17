import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../../shared/artwork/Mascot';
import { spacing } from '../../../shared/theme';
import { Button, Text } from '../../../shared/ui';

interface NoResultsMessageProps {
  query: string;
  /** Set when the room filter restricted the search. */
  roomName: string | undefined;
  onRoomClear: () => void;
}

/** Unlike `MessageView`, this starts with the text, which stays visible above the keyboard. */
export function NoResultsMessage({
  query,
  roomName,
  onRoomClear,
}: NoResultsMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        align="center"
        numberOfLines={3}
        style={styles.title}
      >
        {`No box contains '${query}'`}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {roomName === undefined
          ? 'Try part of a word, a room or a box number.'
          : `We only looked in ${roomName}.`}
      </Text>
      {roomName !== undefined && (
        <Button label="Search all rooms" variant="tonal" size="compact" onPress={onRoomClear} />
      )}
      <View style={styles.mascot}>
        <Mascot width={104} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  title: { alignSelf: 'stretch' },
  mascot: { marginTop: spacing.md },
});
