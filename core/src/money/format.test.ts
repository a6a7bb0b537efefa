import { expect, test } from 'vitest';
import { formatMoney, formatShortAmount } from './format';

test.each([
  ['1234.50', 'EUR', '€1,234.50'],
  ['-0.05', 'EUR', '-€0.05'],
  ['9999999999999.99', 'EUR', '€9,999,999,999,999.99'],
  ['2000', 'JPY', '¥2,000'],
  ['1500.25', 'COP', 'COP\u00a01,500.25'],
  ['1.500', 'IQD', 'IQD\u00a01.500'],
])('formatMoney formats %s %s as %s', (decimal, currency, expected) => {
  expect(formatMoney(decimal, currency)).toBe(expected);
});

test.each([
  ['15.00', '15'],
  ['15.50', '15.50'],
  ['20000', '20,000'],
  ['1234.250', '1,234.250'],
])('formatShortAmount formats %s as %s', (decimal, expected) => {
  expect(formatShortAmount(decimal)).toBe(expected);
});
