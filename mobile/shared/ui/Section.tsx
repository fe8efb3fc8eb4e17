import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme';
import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      variant="small"
      weight="semibold"
      color="onSurfaceVariant"
      {...props}
      style={[styles.label, style]}
    />
  );
}

/** An inline validation message. Renders nothing without `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}

interface SectionProps extends PropsWithChildren {
  label: string;
  error?: string;
}

export function Section({ label, error, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{label}</SectionLabel>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
