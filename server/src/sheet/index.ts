export { changeGroupSheets, changeSheet, lockGroup, type SheetRule } from './change';
export { loadSheets } from './load';
export { readSheet, readSheets, seenBy, settleDueSheets } from './read';
