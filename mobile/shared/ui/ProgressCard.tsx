import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../artwork/Mascot';
import { spacing } from '../theme';
import { Card } from './Card';
import { ProgressMeter } from './ProgressMeter';
import { Text } from './Text';

interface ProgressCardProps {
  title: string;
  subtitle: string;
  percent: number;
}

export function ProgressCard({ title, subtitle, percent }: ProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="detail" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
        <Mascot width={64} />
      </View>
      <ProgressMeter label={title} percent={percent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
