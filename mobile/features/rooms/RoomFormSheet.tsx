import {
  createRoomSchema,
  getLeastUsedRoomColor,
  inferRoomType,
  type RoomValues,
} from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, FormSheet, FormTextField, RowGroup, SwitchRow } from '../../shared/ui';
import { RoomColorField } from './RoomColorField';
import { RoomTypeField } from './RoomTypeField';

interface RoomFormSheetProps {
  /** Undefined for a new room. */
  room: RoomValues | undefined;
  otherRooms: RoomValues[];
  /** The initial `isOrigin` of a new room. */
  isOrigin: boolean;
  onSubmit: (values: RoomValues) => Promise<void> | void;
  onClose: () => void;
}

export function RoomFormSheet({
  room,
  otherRooms,
  isOrigin,
  onSubmit,
  onClose,
}: RoomFormSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: room?.name ?? '',
      color: room?.color ?? getLeastUsedRoomColor(otherRooms),
      roomType: room?.roomType ?? 'other',
      isOrigin: room?.isOrigin ?? isOrigin,
    },
    resolver: yupResolver(createRoomSchema(otherRooms)),
  });
  const nameField = useController({ control, name: 'name' }).field;
  const colorField = useController({ control, name: 'color' }).field;
  const typeField = useController({ control, name: 'roomType' }).field;
  const originField = useController({ control, name: 'isOrigin' }).field;
  const [isTypeInferred, setIsTypeInferred] = useState(
    !room || room.roomType === inferRoomType(room.name),
  );

  const changeName = (name: string): void => {
    nameField.onChange(name);
    if (isTypeInferred) typeField.onChange(inferRoomType(name, room?.roomType));
  };
  const submitForm = handleSubmit((values) => onSubmit(values));

  return (
    <FormSheet
      title={room ? 'Edit room' : 'New room'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Room name"
        placeholder="Guest room"
        returnKeyType="done"
        autoFocus={!room}
        onChangeText={changeName}
        onSubmitEditing={() => submitForm()}
      />
      <RoomColorField value={colorField.value} onChange={colorField.onChange} />
      <RowGroup>
        <RoomTypeField
          value={typeField.value}
          onChange={(roomType) => {
            typeField.onChange(roomType);
            setIsTypeInferred(false);
          }}
        />
        <SwitchRow
          icon="package"
          tint="orange"
          title="In your old home"
          subtitle="Adds a task to pack it"
          isOn={originField.value}
          onChange={originField.onChange}
        />
      </RowGroup>
      <Button label="Save room" onPress={submitForm} />
    </FormSheet>
  );
}
