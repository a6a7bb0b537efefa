// Joiners (U+200C, U+200D) stay: Persian, Indic scripts and emoji need them.
const invisible = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** One line as the person meant it: no invisible characters, and single spaces. */
export function tidyLine(text: string) {
  return text
    .normalize('NFC')
    .replace(invisible, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Text reduced for searching, so that "sao paulo" finds "São_Paulo". */
export function searchable(text: string) {
  return tidyLine(text.replaceAll('_', ' '))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export const tidyEmail = (email: string) => tidyLine(email).toLowerCase();
