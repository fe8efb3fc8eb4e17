import {
  convertToBoxFields,
  createBoxSchema,
  formatDuplicateNumberMessage,
  suggestBoxNumber,
  type BoxDetails,
  type BoxFields,
  type BoxFormValues,
} from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { saveBox, type BoxEdit } from '../../../repositories/boxWrites';
import { createId } from '../../../services/ids/createId';
import { useHideToast, useShowToast } from '../../../shared/ui';
import { useWrite } from '../../common/useWrite';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { usePhotoDraft, type PhotoDraftState } from '../../photos/usePhotoDraft';
import { useIsPremium } from '../../premium/EntitlementProvider';

export interface BoxFormOptions {
  /** Undefined for a new box. */
  box: BoxDetails | undefined;
  /** All boxes of the move. */
  boxes: BoxDetails[];
  defaultRoomId: string | undefined;
}

export interface SavedBox extends BoxFields {
  id: string;
}

interface BoxFormState {
  control: Control<BoxFormValues>;
  photoDraft: PhotoDraftState;
  hasUnsavedChanges: boolean;
  /** The numbers of the move's other boxes. */
  otherNumbers: number[];
  /** Validates and saves the form; calls `onSaved` only after the commit. */
  submitForm: (onSaved: (savedBox: SavedBox) => void) => Promise<void>;
}

function getDefaultValues({ box, boxes, defaultRoomId }: BoxFormOptions): BoxFormValues {
  return {
    numberText: String(box?.number ?? suggestBoxNumber(boxes.map(({ number }) => number))),
    roomId: box?.roomId ?? defaultRoomId ?? '',
    items: box?.items ?? [],
    itemText: '',
    fragile: box?.fragile ?? false,
    notes: box?.notes ?? '',
    status: box?.status ?? 'packed',
  };
}

export function useBoxForm(options: BoxFormOptions): BoxFormState {
  const moveId = useCurrentMove().id;
  const isPremium = useIsPremium();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const hideToast = useHideToast();
  const [initialBox] = useState(options.box);
  // One id for the form's lifetime makes a repeated submit idempotent.
  const [id] = useState(() => initialBox?.id ?? createId());
  const [defaultValues] = useState(() => getDefaultValues(options));
  const photoDraft = usePhotoDraft(initialBox?.photos ?? []);

  const otherNumbers = options.boxes.filter((box) => box.id !== id).map(({ number }) => number);
  const unavailableNumbers = otherNumbers.filter((number) => number !== initialBox?.number);
  const { control, formState, handleSubmit, setError } = useForm<BoxFormValues>({
    defaultValues,
    resolver: yupResolver(createBoxSchema(unavailableNumbers)),
  });

  const writeBox = async (edit: BoxEdit): Promise<boolean> => {
    const outcome = { isDuplicateNumber: false };
    const isCommitted = await runWrite(async (writer) => {
      outcome.isDuplicateNumber = (await saveBox(writer, edit)) === 'duplicateNumber';
    });
    if (!outcome.isDuplicateNumber) return isCommitted;
    const message = formatDuplicateNumberMessage(edit.fields.number);
    setError('numberText', { message }, { shouldFocus: true });
    return false;
  };

  const submitForm: BoxFormState['submitForm'] = (onSaved) =>
    handleSubmit(
      async (values) => {
        hideToast();
        const fields = convertToBoxFields(values);
        // An entitlement that expires while the form is open hides the stepper and its change.
        const status = isPremium ? values.status : defaultValues.status;
        const isSaved = await photoDraft.commitPhotos((photos) =>
          writeBox({ id, moveId, initialBox, fields, status, photos }),
        );
        if (isSaved) onSaved({ ...fields, id });
      },
      // Focus scrolls an invalid text field into view; the room chips cannot take focus.
      ({ roomId }) =>
        roomId && showToast({ message: 'This box needs a room', icon: 'alert-circle' }),
    )();

  const hasUnsavedChanges = formState.isDirty || photoDraft.hasChanges;
  return { control, photoDraft, hasUnsavedChanges, otherNumbers, submitForm };
}
