import { createTypedBoxNumberSchema, findBoxesByTypedNumber, type Box } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, FormTextField, ListRow, RowGroup, Sheet } from '../../shared/ui';
import { useBoxes } from '../boxes/useBoxes';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

const PREVIEW_ITEM_COUNT = 3;

interface BoxNumberSheetProps {
  onSelect: (box: Box) => void;
  onClose: () => void;
}

export function BoxNumberSheet({ onSelect, onClose }: BoxNumberSheetProps): ReactElement {
  const boxes = useBoxes(useCurrentMove().id) ?? [];
  const { control, handleSubmit } = useForm({
    defaultValues: { numberText: '' },
    resolver: yupResolver(createTypedBoxNumberSchema(boxes)),
  });
  const matchingBoxes = findBoxesByTypedNumber(boxes, useWatch({ control, name: 'numberText' }));

  const selectBox = (box: Box): void => {
    Keyboard.dismiss();
    onClose();
    onSelect(box);
  };
  const submitForm = handleSubmit(({ numberText }) => {
    const [box] = findBoxesByTypedNumber(boxes, numberText);
    if (box) selectBox(box);
  });

  return (
    <Sheet isOpen title="Which box?" onClose={onClose}>
      <FormTextField
        control={control}
        name="numberText"
        label="Number on the box"
        keyboardType="number-pad"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      {matchingBoxes.length > 1 ? (
        <RowGroup>
          {matchingBoxes.map((box) => (
            <ListRow
              key={box.id}
              icon="package"
              tint={box.room.color}
              title={`Box ${box.number} · ${box.room.name}`}
              subtitle={box.items.slice(0, PREVIEW_ITEM_COUNT).join(', ') || 'No items listed'}
              onPress={() => selectBox(box)}
            />
          ))}
        </RowGroup>
      ) : (
        <Button label="Use this number" onPress={submitForm} />
      )}
    </Sheet>
  );
}
