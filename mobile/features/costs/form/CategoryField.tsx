import { COST_CATEGORIES, COST_CATEGORY_LABELS, inferCostCategory } from '@boxturtle/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, ChipGroup, Section } from '../../../shared/ui';
import { CATEGORY_TILES } from '../costAppearance';
import type { CostForm } from './useCostForm';

interface CategoryFieldProps {
  form: CostForm;
  /** The category follows the title until the user selects one. */
  isInitiallyInferred: boolean;
}

export function CategoryField({ form, isInitiallyInferred }: CategoryFieldProps): ReactElement {
  const { control, setValue } = form;
  const { field } = useController({ control, name: 'category' });
  const [isInferred, setIsInferred] = useState(isInitiallyInferred);
  const inferredCategory = useWatch({ control, name: 'title', compute: inferCostCategory });

  useEffect(() => {
    if (isInferred) setValue('category', inferredCategory);
  }, [isInferred, inferredCategory, setValue]);

  return (
    <Section label="Category">
      <ChipGroup>
        {COST_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={COST_CATEGORY_LABELS[category]}
            icon={CATEGORY_TILES[category].icon}
            isSelected={category === field.value}
            onPress={() => {
              setIsInferred(false);
              field.onChange(category);
            }}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
