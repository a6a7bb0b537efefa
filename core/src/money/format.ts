import { currencyDigits } from './units';

// Constructing a NumberFormat is slow on Hermes, and a table formats many cells.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string) {
  const digitCount = currencyDigits(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(currency, formatter);
  return formatter;
}

/** Formats a wire decimal with ISO 4217's digits: "1234.50" in EUR is "€1,234.50". */
export const formatMoney = (decimal: string, currency: string) =>
  // A double represents every decimal of up to 15 digits without changing it.
  getFormatter(currency).format(Number(decimal));

/** Formats a wire decimal for a narrow cell, without a currency or a zero fraction: "1,500". */
export function formatShortAmount(decimal: string) {
  const [integer = '', fraction = ''] = decimal.split('.');
  const grouped = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  return Number(fraction) === 0 ? grouped : `${grouped}.${fraction}`;
}
