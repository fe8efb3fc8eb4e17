import { hasAmount, type Cost } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FormTextField,
  IconButton,
  ScreenLayout,
  useDiscardGuard,
} from '../../../shared/ui';
import type { ScreenProps } from '../../common/routes';
import { useMoveSelection } from '../../moves/MoveSelectionProvider';
import { useCostActions } from '../useCostActions';
import { useCosts } from '../useCosts';
import { AddPaymentButton } from './AddPaymentButton';
import { CategoryField } from './CategoryField';
import { CostAmountFields } from './CostAmountFields';
import { CostDetailFields } from './CostDetailFields';
import { useCostForm } from './useCostForm';

export function CostFormScreen({ route }: ScreenProps<'CostForm'>): ReactElement {
  const { costId, suggestion } = route.params ?? {};
  const { isReadOnly } = useMoveSelection();
  const costs = useCosts();
  const actions = useCostActions();
  const [cost] = useState(() => costs.find(({ id }) => id === costId));
  const { form, saveCost } = useCostForm(cost, suggestion);
  const { discardSheet, closeScreen } = useDiscardGuard(form.formState.isDirty);
  const isBlankForm = !cost && !suggestion;
  const hasSuggestedTitle = Boolean(suggestion?.title);

  const submitForm = form.handleSubmit(async (values) => {
    if (await saveCost(values)) closeScreen();
  });
  const deleteAndClose = async (storedCost: Cost): Promise<void> => {
    if (await actions.deleteCost(storedCost)) closeScreen();
  };

  return (
    <ScreenLayout
      title={cost ? 'Edit cost' : 'New cost'}
      exitButton="close"
      actions={
        cost && (
          <IconButton icon="trash-2" label="Delete cost" onPress={() => deleteAndClose(cost)} />
        )
      }
      footer={<Button label="Save" icon={isReadOnly ? 'lock' : undefined} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What’s it for?"
        autoFocus={!cost && !hasSuggestedTitle}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('estimated')}
      />
      <CostAmountFields form={form} autoFocus={hasSuggestedTitle}>
        {cost && hasAmount(cost) && (
          <AddPaymentButton form={form} cost={cost} onSaved={closeScreen} />
        )}
      </CostAmountFields>
      <CategoryField form={form} isInitiallyInferred={isBlankForm} />
      <CostDetailFields form={form} isInitiallyInferred={isBlankForm} />
      {discardSheet}
    </ScreenLayout>
  );
}
