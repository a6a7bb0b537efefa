export const photos = {
  library: 'Choose from library',
  camera: 'Take a photo',
  file: 'Choose a file',
  remove: 'Remove photo',
  noCamera: 'Fullside may not use the camera, so choose a file instead.',
} as const;
