import {
  addDays,
  createNewMoveSchema,
  FIRST_WEEK_OFFSET,
  resolveMoveOptions,
  type Household,
  type MoveDetails,
  type MoveOptionEdits,
  type MoveOptions,
} from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { createMove } from '../../repositories/moveWrites';
import { createId } from '../../services/ids/createId';
import { useToday } from '../common/TodayProvider';
import { useServices } from '../common/useServices';
import { useWrite } from '../common/useWrite';
import { useMoveSelection } from '../moves/MoveSelectionProvider';

interface NewMoveForm {
  control: Control<MoveDetails>;
  options: MoveOptions;
  isDirty: boolean;
  isHouseholdEdited: boolean;
  isSaved: boolean;
  editOptions: (edits: Omit<MoveOptionEdits, 'household'>) => void;
  editHousehold: (edits: Partial<Household>) => void;
  validateDetails: () => Promise<boolean>;
  /** Creates and activates the move. `movingDate` can become invalid at midnight. */
  submitForm: (onInvalidDetails: () => void) => Promise<void>;
}

export function useNewMoveForm(): NewMoveForm {
  const { device } = useServices();
  const today = useToday();
  const runWrite = useWrite();
  const { activateMove } = useMoveSelection();
  const [moveId] = useState(createId);
  const [edits, setEdits] = useState<MoveOptionEdits>({});
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { name: 'My move', movingDate: addDays(today, FIRST_WEEK_OFFSET * 7) },
    resolver: yupResolver(createNewMoveSchema(today)),
  });
  const options = resolveMoveOptions(edits, device.getLocale().currencyCode);

  const saveMove = async (details: MoveDetails): Promise<void> => {
    const values = { ...details, ...options };
    if (!(await runWrite((writer) => createMove(writer, moveId, values, createId)))) return;
    device.playHaptic('success');
    activateMove(moveId);
    setIsSaved(true);
  };

  return {
    control,
    options,
    isDirty: formState.isDirty || !isEmpty(edits),
    isHouseholdEdited: edits.household !== undefined,
    isSaved,
    editOptions: (newEdits) => setEdits((previous) => ({ ...previous, ...newEdits })),
    editHousehold: (newEdits) =>
      setEdits((previous) => ({ ...previous, household: { ...previous.household, ...newEdits } })),
    validateDetails: () => trigger(undefined, { shouldFocus: true }),
    submitForm: (onInvalidDetails) => handleSubmit(saveMove, onInvalidDetails)(),
  };
}
