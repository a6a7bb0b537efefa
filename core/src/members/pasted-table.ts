import { searchable } from '../text';
import { extractName, type PastedLine } from './pasted-lines';

const nameHeader = /^((full|first|given|player) ?)?names?$|^(players?|members?|nomes?|nombres?)$/;
const surnameHeader = /^(last|family|sur) ?name$|^(apelido|sobrenome|apellidos?)$/;

const findColumn = ({ cells }: PastedLine, header: RegExp) =>
  cells.findIndex((cell) => header.test(searchable(extractName(cell))));

const isMajority = <Item>(items: Item[], predicate: (item: Item) => unknown) =>
  items.filter(predicate).length > items.length / 2;

const readColumn = (rows: PastedLine[], column: number) =>
  rows.map(({ cells }) => extractName(cells[column] ?? ''));

const hasDataCell = ({ cells }: PastedLine) => cells.some((cell) => cell && !extractName(cell));

/** The first column of text, and the next one if the two look like first and last names. */
function inferNameColumns(rows: PastedLine[]) {
  const columns = rows[0]?.cells.map((_, index) => index) ?? [];
  const column = columns.find((index) => isMajority(readColumn(rows, index), Boolean)) ?? 0;
  const nextValues = readColumn(rows, column + 1).filter((value) => /^\D+$/.test(value));
  const hasSurnames =
    isMajority(readColumn(rows, column), (name) => !name.includes(' ')) &&
    new Set(nextValues).size > rows.length * 0.7;
  return hasSurnames ? [column, column + 1] : [column];
}

function readNames(rows: PastedLine[], columns: number[]) {
  return rows.map(({ cells }) =>
    columns
      .map((column) => extractName(cells[column] ?? ''))
      .join(' ')
      .trim(),
  );
}

/** Returns one name per row, or null if `lines` are not the rows of a spreadsheet. */
export function readTableNames(lines: PastedLine[]) {
  const rows = lines.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const [firstRow] = rows;
  if (!firstRow || rows.length < 2) return null;

  const header = rows.find((row) => findColumn(row, nameHeader) >= 0);
  if (header) {
    const body = lines.slice(lines.indexOf(header)).filter(({ text }) => text !== header.text);
    return readNames(body, [findColumn(header, nameHeader), findColumn(header, surnameHeader)]);
  }
  const isTable = isMajority(rows, (row) => row.isTabSeparated || hasDataCell(row));
  return isTable ? readNames(lines.slice(lines.indexOf(firstRow)), inferNameColumns(rows)) : null;
}
