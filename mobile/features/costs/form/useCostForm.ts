import {
  COST_CATEGORY_LABELS,
  createCostFormSchema,
  createCostFormValues,
  formatCostForm,
  getChangedFields,
  parseCostForm,
  type Cost,
  type CostFormValues,
  type CostSuggestion,
} from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { updateCost } from '../../../repositories/costWrites';
import { createId } from '../../../services/ids/createId';
import { useShowToast } from '../../../shared/ui';
import { useToday } from '../../common/TodayProvider';
import { useWrite } from '../../common/useWrite';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { useDecimalSeparator } from '../useDecimalSeparator';

export type CostForm = UseFormReturn<CostFormValues>;

/** `saveCost` updates `cost`, or creates a cost when `cost` is undefined. */
export function useCostForm(
  cost: Cost | undefined,
  suggestion: CostSuggestion | undefined,
): { form: CostForm; saveCost: (values: CostFormValues) => Promise<boolean> } {
  const moveId = useCurrentMove().id;
  const today = useToday();
  const separator = useDecimalSeparator();
  const runWrite = useWrite();
  const showToast = useShowToast();
  // One id for the form's lifetime makes a repeated submit idempotent.
  const [newCostId] = useState(createId);
  const form = useForm({
    defaultValues: cost ? formatCostForm(cost, separator) : createCostFormValues(today, suggestion),
    resolver: yupResolver(createCostFormSchema(separator)),
  });

  const saveCost = async (values: CostFormValues): Promise<boolean> => {
    const fields = parseCostForm(values, separator);
    if (cost)
      return runWrite((writer) => updateCost(writer, cost.id, getChangedFields(cost, fields)));

    const isSaved = await runWrite((writer) =>
      writer.createRecord('cost', newCostId, { ...fields, moveId }),
    );
    const message = `Added to ${COST_CATEGORY_LABELS[fields.category]}`;
    if (isSaved) showToast({ message, icon: 'check-circle' });
    return isSaved;
  };

  return { form, saveCost };
}
