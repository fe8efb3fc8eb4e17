import { getNewMoveDateRange, type MoveDetails } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Section } from '../../shared/ui';
import { useToday } from '../common/TodayProvider';
import { MoveNameField } from '../moves/fields/MoveNameField';
import { MovingDateField } from '../moves/fields/MovingDateField';

export function DetailsStep({ control }: { control: Control<MoveDetails> }): ReactElement {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'movingDate' });
  return (
    <>
      <MoveNameField control={control} name="name" selectTextOnFocus />
      <Section label="Moving date">
        <MovingDateField
          value={field.value}
          range={getNewMoveDateRange(today)}
          error={fieldState.error?.message}
          onChange={(date) => {
            Keyboard.dismiss();
            field.onChange(date);
          }}
        />
      </Section>
    </>
  );
}
