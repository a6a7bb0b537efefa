import { limits } from '../limits';
import { Refusal } from '../refusals/refusal';
import { normalizeLine } from '../text';
import { currencyDigits } from './units';

/** Digits, or digit groups with one kind of separator. Groups of two are India's "1,23,456". */
const integerPattern = /^\d*$|^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

// Arabic-Indic digits start at U+0660 and Persian ones at U+06F0.
const toAsciiDigit = (digit: string) => String(digit.charCodeAt(0) % 16);

/** Converts to ASCII digits and separators, and strips a leading or trailing currency sign. */
function normalizeAmount(text: string, currency: string) {
  const currencySign = `(?:${currency}|[a-z]{0,2}[$£¥\u20a0-\u20c0])`;
  return normalizeLine(text.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, toAsciiDigit)
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(new RegExp(`^${currencySign} ?| ?${currencySign}$`, 'gi'), '');
}

/** Returns the index of the decimal separator, or -1 if `amount` has none. */
function findDecimalSeparator(amount: string, digitCount: number) {
  const index = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  const isRepeated = amount.indexOf(amount.charAt(index)) < index;
  if (isRepeated) return -1;

  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(amount);
  if (!isAmbiguous || digitCount === 3) return index;
  if (digitCount === 0) return -1;
  throw new Refusal('amount_ambiguous', {
    integer: amount.replace(/\D/, ''),
    decimal: amount.padEnd(index + 1 + digitCount, '0').slice(0, index + 1 + digitCount),
  });
}

/**
 * Parses a typed amount or a wire decimal into minor units: "1.234,50" in EUR is 123450. Zero is
 * valid. Throws a `Refusal` that names the problem.
 */
export function parseAmount(text: string, currency: string) {
  const digitCount = currencyDigits(currency);
  const amount = normalizeAmount(text, currency);
  if (/^[-\u2212]/.test(amount)) throw new Refusal('amount_negative');

  const index = findDecimalSeparator(amount, digitCount);
  const integer = index < 0 ? amount : amount.slice(0, index);
  const fraction = index < 0 ? '' : amount.slice(index + 1);
  if (!/\d/.test(amount) || !integerPattern.test(integer) || /\D/.test(fraction)) {
    throw new Refusal('amount_invalid');
  }
  if (fraction.length > digitCount) {
    const code = digitCount === 0 ? 'amount_not_integer' : 'amount_too_precise';
    throw new Refusal(code, { currency, digitCount });
  }

  const minorUnits = Number(integer.replace(/\D/g, '') + fraction.padEnd(digitCount, '0'));
  if (minorUnits > limits.amountMinorUnits) throw new Refusal('amount_too_large');
  return minorUnits;
}

/** `parseAmount` for payments and ledger entries, which must be greater than 0. */
export function parsePositiveAmount(text: string, currency: string) {
  const minorUnits = parseAmount(text, currency);
  if (minorUnits === 0) throw new Refusal('amount_zero');
  return minorUnits;
}
