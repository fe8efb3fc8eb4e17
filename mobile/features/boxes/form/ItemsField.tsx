import { appendItems, hasLineBreak, type BoxFormValues } from '@boxturtle/domain';
import { useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { spacing } from '../../../shared/theme';
import { ChipGroup, IconButton, Section, Text, TextField } from '../../../shared/ui';
import { ItemChip } from './ItemChip';

interface ItemsFieldProps {
  control: Control<BoxFormValues>;
  autoFocus: boolean;
}

export function ItemsField({ control, autoFocus }: ItemsFieldProps): ReactElement {
  const { value: items, onChange: setItems } = useController({ control, name: 'items' }).field;
  const {
    value: itemText,
    onChange: setItemText,
    ref: registerInput,
  } = useController({ control, name: 'itemText' }).field;
  const inputRef = useRef<TextInput | null>(null);
  const { error } = appendItems(items, itemText);
  const hasItemText = itemText.trim() !== '';

  const addItems = (text: string): void => {
    const result = appendItems(items, text);
    setItems(result.items);
    setItemText(result.rejectedText);
  };
  const omitItem = (index: number): string[] => items.filter((_, itemIndex) => itemIndex !== index);

  /** Moves the item into the input, unless the input has text that cannot be added first. */
  const editItem = (index: number): void => {
    const result = appendItems(omitItem(index), itemText);
    if (result.error === undefined) {
      setItems(result.items);
      setItemText(items[index]);
    }
    inputRef.current?.focus();
  };

  return (
    <Section label={items.length === 0 ? 'What’s inside' : `What’s inside · ${items.length}`}>
      {/* A single-line input would strip the line breaks of a pasted list. */}
      <TextField
        label="Add an item"
        isLabelHidden
        placeholder="Type an item or paste a list"
        multiline
        numberOfLines={error === undefined ? 1 : 3}
        submitBehavior="submit"
        returnKeyType="next"
        autoFocus={autoFocus}
        value={itemText}
        error={error}
        onChangeText={(text) => (hasLineBreak(text) ? addItems(text) : setItemText(text))}
        onSubmitEditing={({ nativeEvent }) => addItems(nativeEvent.text)}
        inputRef={(input) => {
          inputRef.current = input;
          registerInput(input);
        }}
        style={styles.input}
        trailing={
          <IconButton
            icon="plus"
            label="Add item"
            variant="plain"
            disabled={!hasItemText}
            onPress={() => addItems(itemText)}
            style={styles.addButton}
          />
        }
      />
      {items.length === 0 ? (
        <Text variant="caption" color={hasItemText ? 'onSurfaceVariant' : 'warning'}>
          {hasItemText
            ? 'Press Return to add it and keep typing.'
            : 'No items yet. List them so search can find them.'}
        </Text>
      ) : (
        <ChipGroup>
          {items.map((item, index) => (
            <ItemChip
              key={index}
              name={item}
              onEdit={() => editItem(index)}
              onRemove={() => setItems(omitItem(index))}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, paddingTop: 14, paddingBottom: 14 },
  addButton: { marginRight: -spacing.md },
});
