import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { ScreenLayout, Text } from '../../shared/ui';

export interface DocumentSection {
  heading: string;
  text: string;
}

interface DocumentLayoutProps {
  title: string;
  summary: string;
  sections: DocumentSection[];
}

export function DocumentLayout({ title, summary, sections }: DocumentLayoutProps): ReactElement {
  return (
    <ScreenLayout title={title}>
      <Text variant="headline">{summary}</Text>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="subheading">
            {heading}
          </Text>
          <Text color="onSurfaceVariant" selectable>
            {text}
          </Text>
        </View>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
