import { searchable } from '../text';

/** The category of the ledger entries that payments create. */
export const duesCategory = 'Dues';

const toCategoryKey = (category: string) => searchable(category).replaceAll(' ', '');

/** Finds the element of `categories` that equals `category`, ignoring case, accents and spaces. */
export const findCategory = (categories: string[], category: string) =>
  categories.find((candidate) => toCategoryKey(candidate) === toCategoryKey(category));
