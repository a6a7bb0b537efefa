export { getDeviceTimeZone } from './device';
export { shareFile } from './share-file';
export { copyText, shareText } from './share-text';
