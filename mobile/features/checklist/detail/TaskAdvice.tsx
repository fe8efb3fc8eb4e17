import type { TaskTemplate } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { Section, SectionLabel, Text } from '../../../shared/ui';

export function TaskAdvice({ why, tips }: Pick<TaskTemplate, 'why' | 'tips'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.why}>
        <SectionLabel role="heading" color="accent">
          Why it matters
        </SectionLabel>
        <Text selectable>{why}</Text>
      </View>
      <Section label="Tips">
        {tips.map((tip, index) => (
          <View key={tip} style={styles.tip}>
            <View style={styles.tipNumber}>
              <Text variant="small" weight="semibold" color="accent">
                {index + 1}
              </Text>
            </View>
            <Text selectable style={styles.tipText}>
              {tip}
            </Text>
          </View>
        ))}
      </Section>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  why: {
    gap: 6,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.accentContainer,
  },
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  tipNumber: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.accentContainer,
  },
  tipText: { flex: 1 },
}));
