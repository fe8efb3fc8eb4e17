import type { TaskTemplate } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { NumberedItem, Section, SectionLabel, Text } from '../../../shared/ui';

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
          <NumberedItem key={tip} number={index + 1}>
            <Text selectable>{tip}</Text>
          </NumberedItem>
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
}));
