export { getDeviceTimeZone } from './device';
export { formatFullDate, formatGoalDifference, joinParts } from './format';
export { shareFile } from './share-file';
export { copyText, shareText } from './share-text';
