import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/ui';

/** A longer amount does not fit a 320 pt screen in the `title` variant. */
const MAX_TITLE_LENGTH = 16;

/** `label` followed by `amount`, which shrinks instead of breaking between its digits. */
export function AmountHeading({ label, amount }: { label: string; amount: string }): ReactElement {
  const variant = amount.length > MAX_TITLE_LENGTH ? 'headline' : 'title';
  return (
    <View accessible role="heading" aria-label={`${label} ${amount}`} style={styles.heading}>
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit isTabular>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
