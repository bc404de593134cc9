export const plans = {
  photo: {
    add: 'Add a photo',
    camera: 'Take photo',
    library: 'Choose from library',
    missing: 'Photo missing',
    openSettings: 'Open Settings',
    denied: {
      title: 'No access to the camera or photos',
      message: 'Allow access in Settings, then try again.',
    },
    cameraUnavailable: {
      title: 'No camera available',
      message: 'Choose a photo from your library instead.',
    },
    unreadable: {
      title: 'This photo could not be read',
      message: 'Try again with another photo.',
    },
    notCopied: {
      title: 'The photo could not be stored',
      message: 'Free some storage and try again.',
    },
  },
} as const;
