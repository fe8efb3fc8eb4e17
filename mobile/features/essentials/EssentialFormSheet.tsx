import {
  ESSENTIAL_CATEGORIES,
  ESSENTIAL_CATEGORY_LABELS,
  essentialItemSchema,
  getChangedFields,
  type EssentialItem,
} from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { saveEssentialItem } from '../../repositories/essentialWrites';
import { spacing } from '../../shared/theme';
import { Button, Chip, ChipGroup, FormSheet, FormTextField, Section } from '../../shared/ui';
import { useWrite } from '../common/useWrite';
import { ESSENTIAL_CATEGORY_TILES } from './categoryTiles';

interface EssentialFormSheetProps {
  title: string;
  /** The item as it was when the sheet opened; a new item has an empty `name`. */
  item: EssentialItem;
  /** Called after the commit, before `onClose`. */
  onSaved?: () => void;
  /** Adds a delete button. Resolves to whether the deletion was saved. */
  onDelete?: (item: EssentialItem) => Promise<boolean>;
  onClose: () => void;
}

export function EssentialFormSheet({
  title,
  item,
  onSaved,
  onDelete,
  onClose,
}: EssentialFormSheetProps): ReactElement {
  const runWrite = useWrite();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: item.name, category: item.category },
    resolver: yupResolver(essentialItemSchema),
  });
  const categoryField = useController({ control, name: 'category' }).field;

  const closeSheet = (): void => {
    Keyboard.dismiss();
    onClose();
  };
  const submitForm = handleSubmit(async (values) => {
    const edits = getChangedFields(item, values);
    if (!(await runWrite((writer) => saveEssentialItem(writer, item, edits)))) return;
    onSaved?.();
    closeSheet();
  });
  const deleteItem = async (): Promise<void> => {
    if (await onDelete?.(item)) closeSheet();
  };

  return (
    <FormSheet title={title} hasUnsavedChanges={formState.isDirty} onClose={closeSheet}>
      <FormTextField
        control={control}
        name="name"
        label="Item"
        placeholder="Spare glasses"
        autoFocus={item.name === ''}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Section label="Category">
        <ChipGroup>
          {ESSENTIAL_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={ESSENTIAL_CATEGORY_LABELS[category]}
              icon={ESSENTIAL_CATEGORY_TILES[category].icon}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </ChipGroup>
      </Section>
      <View style={styles.actions}>
        {onDelete && (
          <Button label="Delete item" variant="danger" onPress={deleteItem} style={styles.action} />
        )}
        <Button label="Save item" onPress={submitForm} style={styles.action} />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
