export { uploadPhoto } from './api';
export { Avatar } from './components/Avatar';
export { Photo } from './components/Photo';
export { PhotoSourceSheet } from './components/PhotoSourceSheet';
export { useMeasuredPhoto, usePhoto, type MeasuredPhoto } from './hooks';
export { clearPhotoCache } from './photo-cache';
