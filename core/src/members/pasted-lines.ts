import { normalizeLine } from '../text';

export type PastedLine = {
  /** The line without emoji and formatting marks. */
  text: string;
  /** Starts with a number or a bullet. */
  isListItem: boolean;
  isTabSeparated: boolean;
  cells: string[];
};

// A spreadsheet quotes a cell that contains a line break. Only its first line is the name.
const multilineCell = /(^|[\t,;])"([^"\r\n]*)[\r\n][^"]*"(?=[\t,;]|$)/gm;
const lineBreak = /\r\n|[\n\r\v\f\u0085\u2028\u2029]| +(?=\d{1,3}[.)] +\p{L})/u;
// "[20:15, 12/01/2027] Rui: …" or "12/01/2027, 20:15 - Rui: …", as chat apps copy messages.
const chatMessage = /^\W*(?:\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]+,? \d+:\d\d[^-]* -) ([^:]+):(.*)$/;
const emoji =
  /(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u{e0020}-\u{e007f}]\ufe0f?\u200d?)+/gu;
const keycapDigits = /(?:\d\ufe0f?\u20e3)+/g;
const listMarker =
  /^[^\p{L}\p{N}\t,;"]*\p{N}{1,3}(?:[.):\]ºª°、–—-](?!\d)| (?![,;\t]))|^ *(?:[-–—•·◦‣●○■>+]|\* |\[[ x]\]|[a-z]\) )/iu;
// A separator that is outside quotes and parentheses.
const cellSeparator = /[,;|，、،；](?=(?:[^"]*"[^"]*")*[^"]*$)(?![^(]*\))/;
const contactDetail = /\S+@\S+\.\S+|\+?\(?\d[\d ()-]{7,}\d\)?/g;

/** Returns the name in `cell`, or an empty string if it has no letters. */
export function extractName(cell: string) {
  const name = normalizeLine(cell.replace(contactDetail, ' '))
    .replace(/^["“'](.*)["”']$/, '$1')
    .replaceAll('""', '"')
    .replace(listMarker, '')
    .replace(/[*~]/g, '')
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}.)"”]+$/gu, '');
  return /\p{L}/u.test(name) ? name : '';
}

/** Replaces a chat message by its sender, and by its text if that starts a list. */
function expandChatMessage(line: string) {
  const [, sender, message = ''] = chatMessage.exec(line) ?? [];
  if (!sender) return [line];
  return listMarker.test(message) ? [sender, message] : [sender];
}

function parseLine(rawLine: string): PastedLine {
  const line = rawLine
    .replace('🔟', '10.')
    .replace(keycapDigits, (digits) => `${digits.replace(/\D/g, '')}.`)
    .replace(emoji, ' ');
  const text = normalizeLine(line);
  const tabCells = line.split('\t').map(normalizeLine);
  const isTabSeparated = tabCells.length > 1;
  const isListItem = !isTabSeparated && listMarker.test(text);
  if (isTabSeparated) return { text, isListItem, isTabSeparated, cells: tabCells };
  const cells = isListItem ? [text] : text.split(cellSeparator).map(normalizeLine);
  return { text, isListItem, isTabSeparated, cells };
}

export const parsePastedLines = (text: string) =>
  text.replace(multilineCell, '$1"$2"').split(lineBreak).flatMap(expandChatMessage).map(parseLine);
