// Joiners (U+200C, U+200D) stay: Persian, Indic scripts and emoji need them.
const invisibleCharacters = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Left behind when an emoji is truncated. PostgreSQL rejects one in JSON.
const loneSurrogates = /[\ud800-\udfff]/gu;

/** One line as the person meant it: no invisible characters, and single spaces. */
export function normalizeLine(text: string) {
  return text
    .normalize('NFC')
    .replace(invisibleCharacters, '')
    .replace(loneSurrogates, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Text reduced for searching, so that "sao paulo" finds "São_Paulo". */
export function searchable(text: string) {
  return normalizeLine(text.replaceAll('_', ' '))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export const tidyEmail = (email: string) => normalizeLine(email).toLowerCase();
