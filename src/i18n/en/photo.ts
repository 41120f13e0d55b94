import type { photoFr } from '../fr/photo';

export const photoEn: typeof photoFr = {
  title: 'Photo',
  take: 'Take a photo',
  retake: 'Retake photo',
  remove: 'Remove photo',
  enlarge: 'Enlarge: {{title}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  unavailable: {
    notUploaded: 'The phone that took this photo hasn’t sent it yet.',
    offline: 'The photo will appear when the connection returns.',
  },
  camera: {
    capture: 'Take the photo',
    turnTorchOn: 'Turn the light on',
    turnTorchOff: 'Turn the light off',
    zoom: 'Zoom {{factor}}×',
    documentHint: 'Lay the page flat and fit all of it',
    captureFailed:
      'The photo couldn’t be taken. Check the storage space, then try again.',
    unavailableTitle: 'Camera unavailable',
    unavailableMessage: 'Close any other app that is using it, then try again.',
  },
  denied: {
    action: 'Camera blocked',
    title: 'Frimas can’t use the camera',
    message:
      'To take a photo, open the phone’s settings and allow the camera for Frimas.',
    openSettings: 'Open settings',
  },
  read: {
    action: 'Read from photo',
    title: 'Read from photo',
    photoTitle: 'Photo of the display',
    hint: 'Fit the whole display in the frame',
    attached: 'Photo attached',
    attachedWithValue: 'Read: {{value}}',
    inProgress: 'Reading the display…',
    retake: 'Retake',
    editValue: 'Edit the value',
    check: 'Check the sign and the decimal in the photo.',
    displayUnit: 'Unit of the display',
    displayShows: 'It shows {{displayText}} °{{unit}}',
    converted:
      'The display is in °F: {{displayValue}} °F was converted to {{value}}.',
    confirmAndNext: 'Confirm and next',
    keepTyped: 'Keep what I typed',
    enterManually: 'Enter manually',
    staysAttached: 'The photo stays attached to the reading.',
    failure: {
      unreadable: {
        title: 'Couldn’t read display',
        message: 'Move closer and avoid glare, or type the temperature.',
      },
      offline: {
        title: 'No connection',
        message: 'Automatic reading needs the network. Type the temperature.',
      },
      slow: {
        title: 'Reading is taking too long',
        message: 'The network is slow. Type the temperature.',
      },
      refused: {
        title: 'Reading is unavailable',
        message: 'This photo couldn’t be processed. Type the temperature.',
      },
    },
  },
  queue: {
    readingPhoto: 'Photo of a reading',
    deliveryPhoto: 'Photo of a delivery',
    errors: {
      image_invalid: 'This photo’s file is damaged.',
      payload_too_large: 'This photo is too large.',
      unsupported_media_type: 'This file isn’t a photo.',
      file_missing: 'This photo is no longer on this phone.',
    },
    discardTitle: 'Discard this photo?',
    discardMessage:
      'The photo will be erased for good. The record stays in the logbook.',
    discardConfirm: 'Discard the photo',
  },
};
