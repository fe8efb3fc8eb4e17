export * from './inferRoomType';
export * from './move';
export * from './presetRooms';
export * from './room';
export * from './roomSchema';
