export { receivePhoto, type EncodedPhoto } from './encode';
export { photoRoutes } from './routes';
export { deletePhoto, photoPath, toPhotoUrl, buildPhotoUrlSql, storePhoto } from './store';
