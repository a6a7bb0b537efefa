/* global jest, afterEach, beforeEach, expect */
const { format } = require('node:util');
const { configure } = require('@testing-library/react-native');
const { getWarnings, registerCSS, setupAllComponents } = require('react-native-css-interop/test');

configure({ asyncUtilTimeout: 20_000 });
setupAllComponents();

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(() => {
  // Responses and socket messages from the real server arrive outside any `act` scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCSS(process.env.FULLSIDE_TEST_CSS, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
});

afterEach(() => {
  // React also logs each error that an error boundary catches.
  expect(consoleError.mock.calls.map((args) => format(...args))).toEqual([]);
  // NativeWind records a warning for each rendered class that has no native equivalent.
  expect(Object.fromEntries(getWarnings())).toEqual({});
});
