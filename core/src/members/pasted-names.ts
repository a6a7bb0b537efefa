import { limits } from '../limits';
import { searchable } from '../text';
import { isSameName } from './names';
import { extractName, parsePastedLines, type PastedLine } from './pasted-lines';
import { readTableNames } from './pasted-table';

export type PastedName = {
  name: string;
  /** A `heading` is probably not a name, but the admin can still select it. */
  status: 'new' | 'heading' | 'repeated' | 'existing' | 'tooLong';
};

type Candidate = { name: string; isHeading: boolean };

const headingWord =
  /\b(names?|nomes?|nombres?|players|members|lista?|waitlist|confirmed|subs|total|football|soccer|futsal|futebol|futbol)\b/;
// A label, a link, a code fence, a time or a date.
const headingSyntax = /[:=]|```|\d[h/.-]\d|\d ?[ap]m\b/i;

const isHeadingText = (text: string) =>
  headingSyntax.test(text) || headingWord.test(searchable(text));

const hasName = ({ cells }: PastedLine) => cells.some(extractName);

/** A first line that an empty line separates from an otherwise unbroken list. */
function findTitle(lines: PastedLine[]) {
  const layout = lines.map((line) => (hasName(line) ? 'x' : ' ')).join('');
  return /^ *x +xx+ *$/.test(layout) ? lines.find(hasName) : undefined;
}

/** Splits "Players: Rui, Ana and Zé" into its names. */
function splitInlineList({ cells }: PastedLine) {
  return cells.flatMap((cell) => cell.replace(/^[^:]+: /, '').split(/(?:^| )(?:and|&) /));
}

function readListCandidates(allLines: PastedLine[]): Candidate[] {
  const title = findTitle(allLines);
  const lines = allLines.filter(hasName);
  const listItemCount = lines.filter((line) => line.isListItem).length;
  const isMarkedList = listItemCount >= Math.max(2, lines.length / 2);

  return lines.flatMap((line): Candidate[] => {
    const name = extractName(line.text);
    if (line.isListItem) return [{ name, isHeading: false }];

    const parts = line.cells.length > 1 ? splitInlineList(line).filter(Boolean) : [line.text];
    const isHeading =
      isMarkedList || parts.some(isHeadingText) || (line === title && parts.length === 1);
    if (isHeading) return [{ name, isHeading }];
    return parts.map((part) => ({ name: extractName(part), isHeading }));
  });
}

function readCandidates(text: string): Candidate[] {
  const lines = parsePastedLines(text);
  const tableNames = readTableNames(lines.filter(hasName));
  const candidates =
    tableNames?.map((name) => ({ name, isHeading: isHeadingText(name) })) ??
    readListCandidates(lines);
  return candidates.filter(({ name }) => name);
}

/** Reads the names in `text`, which was pasted from a chat or a spreadsheet. */
export function parsePastedNames(text: string, existingNames: readonly string[]): PastedName[] {
  const candidates = readCandidates(text);

  function getStatus({ name, isHeading }: Candidate, index: number): PastedName['status'] {
    if (name.length > limits.nameLength) return 'tooLong';
    if (existingNames.some((existing) => isSameName(existing, name))) return 'existing';
    if (isHeading) return 'heading';
    const firstIndex = candidates.findIndex(
      (other) => !other.isHeading && isSameName(other.name, name),
    );
    return firstIndex < index ? 'repeated' : 'new';
  }

  return candidates.map((candidate, index) => ({
    name: candidate.name,
    status: getStatus(candidate, index),
  }));
}
