import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from '../limits';
import { formatMoney } from './format';
import { parseAmount, parsePositiveAmount } from './parse';
import { currencies, toDecimal } from './units';

test.each([
  ['80.60', 'EUR', 8060],
  ['15,38', 'EUR', 1538],
  ['15.38', 'EUR', 1538],
  ['1.234,50', 'EUR', 123450],
  ['1,234.50', 'EUR', 123450],
  ['1\u202f234,5', 'EUR', 123450],
  ['1’234.50', 'CHF', 123450],
  ['1.234.567', 'EUR', 123456700],
  ['12,34,567.00', 'INR', 123456700],
  [' 20 ', 'EUR', 2000],
  ['20,', 'EUR', 2000],
  ['.5', 'EUR', 50],
  ['0', 'EUR', 0],
  ['€20', 'EUR', 2000],
  ['20 eur', 'EUR', 2000],
  ['R$ 35,00', 'BRL', 3500],
  ['２０００', 'JPY', 2000],
  ['١٫٢٥٠', 'KWD', 1250],
  ['1.250', 'KWD', 1250],
  ['1,250', 'KWD', 1250],
  ['20.000', 'CLP', 20000],
  ['20,000', 'CLP', 20000],
  ['1500.25', 'COP', 150025],
  ['1.500', 'IQD', 1500],
])('"%s" in %s is %i minor units', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ['20.5', 'JPY', 'amount_not_integer'],
  ['0.250', 'CLP', 'amount_not_integer'],
  ['1.234', 'EUR', 'amount_ambiguous'],
  ['20,000', 'COP', 'amount_ambiguous'],
  ['1.2345', 'EUR', 'amount_too_precise'],
  ['-5', 'EUR', 'amount_negative'],
  ['1000000000', 'EUR', 'amount_too_large'],
  ['', 'EUR', 'amount_invalid'],
  ['.', 'EUR', 'amount_invalid'],
  ['twenty', 'EUR', 'amount_invalid'],
  ['1e3', 'EUR', 'amount_invalid'],
  ['20 50', 'EUR', 'amount_invalid'],
  ['1.234.56', 'EUR', 'amount_invalid'],
  ['1,23.45', 'EUR', 'amount_invalid'],
  ['20 USD', 'EUR', 'amount_invalid'],
])('"%s" in %s is refused with %s', (text, currency, code) => {
  expect(() => parseAmount(text, currency)).toThrow(expect.objectContaining({ code }));
});

test('the message for an ambiguous amount suggests both interpretations', () => {
  expect(() => parseAmount('1.500', 'EUR')).toThrow('Type 1500 or 1.50.');
});

test('parsePositiveAmount refuses zero', () => {
  expect(() => parsePositiveAmount('0,00', 'EUR')).toThrow('greater than 0');
});

const minorUnitsArbitrary = fc.integer({ min: 0, max: limits.amountMinorUnits });
const currencyArbitrary = fc.constantFrom(...currencies.map(({ code }) => code));

const formatDigits = (minorUnits, currency) =>
  formatMoney(toDecimal(minorUnits, currency), currency).replace(/^\D+/, '');

const formatWithDecimalComma = (minorUnits, currency) =>
  formatDigits(minorUnits, currency).replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));

test.each([
  ['a wire decimal', toDecimal],
  ['the displayed digits', formatDigits],
  ['the displayed digits with a decimal comma', formatWithDecimalComma],
])('every amount in every currency round-trips through %s', (_, format) => {
  const property = fc.property(minorUnitsArbitrary, currencyArbitrary, (minorUnits, currency) => {
    expect(parseAmount(format(minorUnits, currency), currency)).toBe(minorUnits);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
