import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { IconTile, Text, type IconTileProps } from '../../../shared/ui';

const FEATURES: (IconTileProps & { description: string })[] = [
  { icon: 'package', tint: 'orange', description: 'Unlimited boxes, costs and tasks' },
  { icon: 'truck', tint: 'green', description: 'Move Day tracking for each box' },
  { icon: 'layers', tint: 'violet', description: 'All six move types, and multiple moves' },
  { icon: 'bar-chart-2', tint: 'blue', description: 'Budget report and a card to share' },
  { icon: 'home', tint: 'pink', description: 'New home setup checklist' },
  { icon: 'message-circle', tint: 'teal', description: 'Answers to your moving questions' },
];

export function FeatureList(): ReactElement {
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, tint, description }) => (
        <View key={icon} style={styles.row}>
          <IconTile icon={icon} tint={tint} />
          <Text style={styles.description}>{description}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
