import { isFreeLimitReached } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import {
  FormTextField,
  IconButton,
  ListRow,
  RowGroup,
  ScreenLayout,
  SwitchRow,
  useDiscardGuard,
  useShowToast,
} from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { PhotoField } from '../../photos/PhotoField';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { useOpenPaywall } from '../../premium/useOpenPaywall';
import { useBoxActions } from '../useBoxActions';
import { BoxFormFooter } from './BoxFormFooter';
import { describeSavedBox } from './describeSavedBox';
import { ItemsField } from './ItemsField';
import { NumberField } from './NumberField';
import { RoomField } from './RoomField';
import { SavedBoxNotice } from './SavedBoxNotice';
import { StatusStepper } from './StatusStepper';
import { useBoxForm, type BoxFormOptions, type SavedBox } from './useBoxForm';
import { useRoomOptions } from './useRoomOptions';

interface BoxFormProps extends BoxFormOptions {
  /** The box that "Save and add next" saved before this form opened. */
  previousBox: SavedBox | undefined;
  onAddNext: (savedBox: SavedBox) => void;
}

export function BoxForm({ previousBox, onAddNext, ...options }: BoxFormProps): ReactElement {
  const { box } = options;
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const showToast = useShowToast();
  const { deleteBoxes } = useBoxActions();
  const rooms = useRoomOptions(options.boxes);
  const { control, photoDraft, hasUnsavedChanges, otherNumbers, submitForm } = useBoxForm(options);
  const { discardSheet, closeScreen } = useDiscardGuard(hasUnsavedChanges);
  const isStored = box !== undefined && !hasUnsavedChanges;

  const confirmAndClose = (savedBox: SavedBox): void => {
    showToast(describeSavedBox(savedBox));
    closeScreen();
  };

  const saveAndAddNext = async (): Promise<void> => {
    await submitForm((savedBox) => {
      if (isPremium || !isFreeLimitReached('boxes', otherNumbers.length + 1)) {
        return onAddNext(savedBox);
      }
      confirmAndClose(savedBox);
      openPaywall('boxes');
    });
  };

  const openLabel = async (): Promise<void> => {
    if (isStored) return navigation.navigate('Labels', { boxIds: [box.id] });
    await submitForm(({ id }) => {
      closeScreen();
      navigation.navigate('Labels', { boxIds: [id] });
    });
  };

  const deleteAndClose = async (): Promise<void> => {
    if (box && (await deleteBoxes([box]))) closeScreen();
  };

  return (
    <ScreenLayout
      title={box ? `Box ${box.number}` : 'New box'}
      exitButton="close"
      actions={box && <IconButton icon="trash-2" label="Delete box" onPress={deleteAndClose} />}
      footer={
        <>
          {previousBox && <SavedBoxNotice box={previousBox} />}
          <BoxFormFooter
            onSave={() => submitForm(confirmAndClose)}
            onSaveAndAddNext={box ? undefined : saveAndAddNext}
          />
        </>
      }
    >
      <NumberField
        control={control}
        rooms={rooms}
        otherNumbers={otherNumbers}
        storedNumber={box?.number}
      />
      <RoomField control={control} rooms={rooms} />
      <ItemsField control={control} autoFocus={Boolean(previousBox?.items.length)} />
      <PhotoField draft={photoDraft} />
      {isPremium && <StatusStepper control={control} />}
      <RowGroup>
        <Controller
          control={control}
          name="fragile"
          render={({ field }) => (
            <SwitchRow
              icon="alert-triangle"
              tint="orange"
              title="Fragile"
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <ListRow
          icon="printer"
          tint="blue"
          title={isStored ? 'Print label' : 'Save and print label'}
          onPress={openLabel}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Heavy, open first, this side up…"
        multiline
      />
      {discardSheet}
    </ScreenLayout>
  );
}
