import currencyCodes from 'currency-codes';

export type Currency = { code: string; name: string; digits: number };

// The list is from 2024, so it lacks the Caribbean guilder.
const newer: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder', digits: 2 }];
// Metals, bond units and test codes: nobody pays for a pitch in these.
const notMoney = /^X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX)$/;

/** ISO 4217, whose digits differ from Intl's for some currencies. */
export const currencies: Currency[] = currencyCodes.data
  .filter(({ code }) => !notMoney.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }))
  .concat(newer);

export const findCurrency = (code: string) => currencies.find((currency) => currency.code === code);

export const currencyDigits = (code: string) => findCurrency(code)?.digits ?? 2;

/** Minor units as the decimal string that the wire carries: 8060 in EUR is "80.60". */
export function toDecimal(minorUnits: number, currency: string) {
  const digits = currencyDigits(currency);
  const figures = String(Math.abs(minorUnits)).padStart(digits + 1, '0');
  const unsigned =
    digits === 0 ? figures : `${figures.slice(0, -digits)}.${figures.slice(-digits)}`;
  return minorUnits < 0 ? `-${unsigned}` : unsigned;
}
