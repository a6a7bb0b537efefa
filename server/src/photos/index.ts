export { receivePhoto, type EncodedPhoto } from './encode';
export { photoRoutes } from './routes';
export { deletePhoto, photoPath, photoUrl, photoUrlSql, storePhoto } from './store';
