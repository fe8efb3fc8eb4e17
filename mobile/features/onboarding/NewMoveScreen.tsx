import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../shared/hooks/useBackButton';
import { spacing } from '../../shared/theme';
import { Button, ScrollBody, Text, useDiscardGuard } from '../../shared/ui';
import type { ScreenProps } from '../common/routes';
import { HouseholdFields } from '../moves/fields/HouseholdFields';
import { MoveTypeField } from '../moves/fields/MoveTypeField';
import { DetailsStep } from './DetailsStep';
import { RoomsStep } from './RoomsStep';
import { StepHeader } from './StepHeader';
import { STEPS, type Step } from './steps';
import { useNewMoveForm } from './useNewMoveForm';

export function NewMoveScreen({ navigation }: ScreenProps<'NewMove'>): ReactElement {
  const form = useNewMoveForm();
  const { moveType, household, rooms, currency } = form.options;
  const { discardSheet } = useDiscardGuard(form.isDirty && !form.isSaved);
  const [step, setStep] = useState<Step>(STEPS[0]);
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];

  const showStep = (targetStep: Step): void => {
    setStep(targetStep);
    AccessibilityInfo.announceForAccessibility(targetStep.title);
  };
  const goBack = (): void => (previousStep ? showStep(previousStep) : navigation.goBack());
  const submitStep = async (): Promise<void> => {
    if (!nextStep) await form.submitForm(() => showStep(STEPS[0]));
    else showStep((await form.validateDetails()) ? nextStep : STEPS[0]);
  };

  useBackButton(useIsFocused() && previousStep !== undefined, goBack);
  useEffect(() => {
    if (form.isSaved) navigation.popTo('Home', { screen: 'Checklist' });
  }, [form.isSaved, navigation]);

  return (
    <View style={styles.screen}>
      <StepHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} onBack={goBack} />
      {/* The key resets the scroll offset for each step. */}
      <ScrollBody
        key={step.name}
        footer={
          <View style={styles.actions}>
            {step.name === 'household' && !form.isHouseholdEdited && (
              <Button label="Skip" variant="secondary" onPress={submitStep} />
            )}
            <Button
              label={nextStep ? 'Continue' : 'Create'}
              onPress={submitStep}
              style={styles.primaryAction}
            />
          </View>
        }
      >
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {step.title}
          </Text>
          <Text color="onSurfaceVariant">{step.subtitle}</Text>
        </View>
        {step.name === 'details' && <DetailsStep control={form.control} />}
        {step.name === 'moveType' && (
          <MoveTypeField
            value={moveType}
            onChange={(value) => form.editOptions({ moveType: value })}
          />
        )}
        {step.name === 'household' && (
          <HouseholdFields moveType={moveType} value={household} onChange={form.editHousehold} />
        )}
        {step.name === 'rooms' && (
          <RoomsStep rooms={rooms} currency={currency} onChange={form.editOptions} />
        )}
      </ScrollBody>
      {discardSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  titles: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primaryAction: { flexGrow: 1 },
});
