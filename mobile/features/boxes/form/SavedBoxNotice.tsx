import type { BoxFields } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { spacing } from '../../../shared/theme';
import { Icon, Text } from '../../../shared/ui';
import { describeSavedBox } from './describeSavedBox';

/** Confirms "Save and add next" in the footer, because a toast would cover the focused input. */
export function SavedBoxNotice({ box }: { box: BoxFields }): ReactElement {
  const { message, icon } = describeSavedBox(box);
  const color = box.items.length === 0 ? 'warning' : 'accent';
  useAnnouncement(message);

  return (
    <View style={styles.notice}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
