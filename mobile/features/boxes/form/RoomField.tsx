import type { BoxFormValues, BoxRoom } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, ChipGroup, Section } from '../../../shared/ui';
import { usePremiumGuard } from '../../premium/usePremiumGuard';
import { RoomSheet } from '../../rooms/RoomSheet';

interface RoomFieldProps {
  control: Control<BoxFormValues>;
  rooms: BoxRoom[];
}

export function RoomField({ control, rooms }: RoomFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'roomId' });
  const { requireEditableMove } = usePremiumGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section label="Goes to" error={fieldState.error?.message}>
      <ChipGroup>
        {rooms.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotTint={color}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
        <Chip
          label="Add room"
          icon="plus"
          onPress={() => requireEditableMove(() => setIsSheetOpen(true))}
        />
      </ChipGroup>
      <RoomSheet
        isOpen={isSheetOpen}
        isOrigin={false}
        onSaved={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
