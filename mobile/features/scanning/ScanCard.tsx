import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { spacing, type ColorName } from '../../shared/theme';
import { Card, Text } from '../../shared/ui';

interface ScanCardProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  message: string;
  /** What screen readers announce; defaults to `title` and `message`. */
  announcement?: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** The result of a scan. `children` render below the text. */
export function ScanCard({
  title,
  titleColor,
  message,
  announcement,
  leading,
  trailing,
  children,
}: ScanCardProps): ReactElement {
  useAnnouncement(announcement ?? `${title}. ${message}`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {leading}
        <View style={styles.texts}>
          <Text variant="subheading" color={titleColor} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Text variant="detail" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
