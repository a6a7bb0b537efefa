// Joiners (U+200C, U+200D) stay: Persian, Indic scripts and emoji need them.
const invisibleCharacters = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Left behind when an emoji is truncated. PostgreSQL rejects one in JSON.
const loneSurrogates = /[\ud800-\udfff]/gu;

/** Removes invisible characters, collapses whitespace to single spaces, and trims. */
export function normalizeLine(text: string) {
  return text
    .normalize('NFC')
    .replace(invisibleCharacters, '')
    .replace(loneSurrogates, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Drops case and accents, so that "sao paulo" matches "São_Paulo". */
export function toSearchKey(text: string) {
  return normalizeLine(text.replaceAll('_', ' '))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export const normalizeEmail = (email: string) => normalizeLine(email).toLowerCase();
