import { listCostSuggestions, type Cost, type CostSuggestion } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../../shared/theme';
import { Chip, ChipGroup, Section } from '../../../shared/ui';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';

interface CostSuggestionsProps {
  costs: Cost[];
  onSelect: (suggestion: CostSuggestion) => void;
}

export function CostSuggestions({ costs, onSelect }: CostSuggestionsProps): ReactElement | null {
  const suggestions = listCostSuggestions(useCurrentMove(), costs);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.container}>
      <Section label="Easy to forget">
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.title}
              label={suggestion.title}
              aria-label={`Add ${suggestion.title}`}
              icon="plus"
              onPress={() => onSelect(suggestion)}
            />
          ))}
        </ChipGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: spacing.xl },
});
