export const files = {
  screens: {
    AttachmentViewer: {
      title: 'Attachment',
      help: 'Pinch or use the magnifiers to zoom. The arrows below move between the pages of a PDF and between the files of the same record.\n\nShare the file or save a copy from the top bar. Everyone who can see the record can see its files. Photos are stored without the place where they were taken.\n\nWithout a connection you see a smaller copy of the photos that this device has shown before.',
    },
  },
  attachment: 'Attachment',
  attachments: 'Attachments',
  attach: 'Attach a file',
  sources: {camera: 'Camera', gallery: 'Gallery', files: 'File'},
  drop: 'Drop to attach',
  none: 'No files attached.',
  listOffline: 'Earlier attachments will be listed when you reconnect.',
  showMore: 'Show more',
  queued: 'Waiting',
  waitingForSignal: 'Waiting for a connection',
  uploading: 'Uploading {{percent}}%',
  retry: 'Try again: {{name}}',
  remove: 'Remove: {{name}}',
  actionsFor: 'Actions: {{name}}',
  share: 'Share',
  save: 'Save a copy',
  cancel: {
    label: 'Cancel upload: {{name}}',
    title: 'Cancel this upload?',
    message:
      '{{name}} will not be attached. A photo taken in this app is not kept anywhere else.',
    confirm: 'Cancel upload',
    keep: 'Keep',
  },
  delete: {
    title: 'Delete this attachment?',
    message: '{{name}} will be deleted for everyone.',
    done: 'Attachment deleted',
  },
  refused: {
    too_large: '{{name}} was not added: it is larger than {{limit}}.',
    empty: '{{name}} was not added: it is empty.',
    unreadable: '{{name}} was not added: it could not be read.',
    total: 'In all, {{total}} files were not added.',
  },
  photoLost:
    'The phone closed the app while the camera was open, and no photo was kept. Take it again.',
  denied: {
    camera: 'The camera is not allowed',
    gallery: 'Photos are not allowed',
    message: 'Allow it for this app in your phone’s settings, then try again.',
    openSettings: 'Open settings',
  },
  unavailable: {
    camera: 'The camera could not be opened. Choose from the gallery instead.',
    gallery: 'The gallery could not be opened. Choose a file instead.',
    files: 'Your files could not be opened. Try again.',
  },
  noPreview: {
    unsupported: 'This kind of file cannot be shown here',
    locked: 'This PDF is locked with a password',
    damaged: 'This file could not be shown',
    hint: 'Save a copy ({{size}}) and open it in another app.',
  },
  page: {
    previous: 'Previous page',
    next: 'Next page',
    position: 'Page {{current}} of {{total}}',
  },
  file: {
    previous: 'Previous file',
    next: 'Next file',
    position: 'File {{current}} of {{total}}',
  },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
