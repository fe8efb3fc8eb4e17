export const PHOTO_FAILURES = {
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to take photos. You can still save the box without one.',
  },
  libraryDenied: {
    title: 'Photo access is off',
    message: 'Allow photos in Settings to choose one. You can still save the box without one.',
  },
  cameraError: {
    title: 'The camera didn’t open',
    message: 'Try again, or choose a photo you already have.',
  },
  libraryError: {
    title: 'Your photos didn’t open',
    message: 'Try again, or take a new photo.',
  },
  unreadableImage: {
    title: 'That photo couldn’t be opened',
    message: 'Try another one. You can still save the box without it.',
  },
  storageError: {
    title: 'That photo didn’t save',
    message: 'Your phone may be out of space. You can still save the box without it.',
  },
};

export type PhotoFailure = keyof typeof PHOTO_FAILURES;
