export { changeGroupSheets, changeSheet, lockGroup, type SheetRule } from './change';
export { loadSheets } from './load';
export { readSheet, readSheets, toViewerMatchday, settleDueSheets } from './read';
