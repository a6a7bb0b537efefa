import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeLine } from '../text';
import { parsePastedNames } from './pasted-names';

const getNewNames = (text) =>
  parsePastedNames(text, [])
    .filter(({ status }) => status === 'new')
    .map(({ name }) => name);

test.each([
  ['one name per line', 'Rui Costa\nAna\nZé'],
  ['blank lines and CRLF', '\r\nRui  Costa \r\n\r\nAna\r\n\r\nZé\r\n'],
  ['numbering', '1. Rui Costa\n2)Ana\n03 - Zé\n4.\n5.'],
  ['numbering on one line', '1. Rui Costa 2. Ana 3. Zé'],
  ['keycap numbering', '9️⃣ Rui Costa\n🔟 Ana\n1️⃣1️⃣Zé'],
  ['bullets and checkboxes', '• Rui Costa\n- Ana\n[x] Zé'],
  ['emoji', '⚽ Rui Costa ✅\nAna 👩🏽‍🚒🇵🇹\n❤️Zé'],
  ['chat formatting and mentions', '*Rui Costa*\n@Ana\n_Zé_'],
  ['invisible characters', '\ufeff1.\u2060 \u2060Rui\u00a0Costa\n\u200e2. A\u200bna\n3. Ze\u0301'],
  ['a title above a numbered list', 'The Old Boys\n1. Rui Costa\n2. Ana\nReserves\n1. Zé'],
  ['a title with a time', 'Tue 12 Jan, 20:00\nRui Costa\nAna\nZé'],
  ['a title above an empty line', 'The Old Boys\n\nRui Costa\nAna\nZé'],
  ['a column header', 'Name\nRui Costa\nAna\nZé'],
  ['labels above a column', 'Pitch: Campo da Luz\nName\nRui Costa\nAna\nZé'],
  ['a cell with a line break', '"Rui Costa\ninjured until May"\nAna\nZé'],
  ['commas', 'Rui Costa, Ana; Zé,'],
  ['a sentence', 'Players: Rui Costa, Ana and Zé'],
  ['one spreadsheet row', 'Rui Costa\tAna\tZé'],
  ['spreadsheet columns', '1\tRui Costa\trui@example.com\n2\tAna\tyes\n3\tZé\t912 345 678'],
  ['first and last name columns', 'Last name\tFirst name\nCosta\tRui\n\tAna\n\tZé'],
  ['CSV with a header', 'Position,Name\nGK,"Rui Costa"\nDF,Ana\nFW,Zé'],
  ['CSV without a header', 'Rui Costa,7,paid\nAna,5,paid\nZé,6,late'],
  ['contact details', 'Rui Costa <rui@example.com>\nAna +351 912 345 678\nZé'],
  [
    'chat messages',
    '[20:15, 12/01/2027] Rui Costa: in\n[20:16, 12/01/2027] Ana: me too\n12/01/2027, 20:17 - Zé: +1',
  ],
  ['duplicates', 'Rui Costa\nAna\nrui costa\nZé\nANA'],
])('reads %s', (_, text) => {
  expect(getNewNames(text)).toEqual(['Rui Costa', 'Ana', 'Zé']);
});

test.each([
  'Nguyễn Văn Hòa',
  "N'Golo Kanté",
  'Jean-Luc',
  'Neymar Jr.',
  'Rui (GK)',
  'Rui 2',
  'Rui "Maestro"',
  'Дмитрий',
  '田中 太郎',
  'علی\u200cرضا',
  'प्रिया',
])('preserves the name %s', (name) => {
  expect(getNewNames(`1. ${name} ⚽`)).toEqual([name]);
});

test('joins first and last names from two columns without a header', () => {
  expect(getNewNames('Rui\tCosta\nAna\tSilva')).toEqual(['Rui Costa', 'Ana Silva']);
});

test('reports why each skipped line is skipped', () => {
  const parsed = parsePastedNames(`Squad:\nRui\nana\nRUI\n${'x'.repeat(61)}`, ['Ana']);

  expect(parsed.map(({ status }) => status)).toEqual([
    'heading',
    'new',
    'existing',
    'repeated',
    'tooLong',
  ]);
});

test('returns only names that the server stores unchanged', () => {
  const anyText = fc.array(fc.string({ unit: 'grapheme' })).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(anyText, (text) =>
      getNewNames(text).every((name) => name && normalizeLine(name) === name),
    ),
    { seed: 1 },
  );
});
