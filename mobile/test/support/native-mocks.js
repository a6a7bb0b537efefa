/* global jest */
// The mocks that the libraries publish for their native modules. jest-expo mocks Expo's.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Modules whose automatic mocks return nothing, or throw on import.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `fullside:/${path}`,
  getLinkingURL: jest.fn(),
  clearInitialURL: () => require('expo-linking').getLinkingURL.mockReturnValue(null),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
  getLocales: () => [{ currencyCode: 'EUR', regionCode: 'PT' }],
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Modules whose calls the tests assert on.
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// jest-expo's image loader still has the callback signature, which React Native no longer calls.
jest
  .spyOn(require('react-native').Image, 'getSize')
  .mockImplementation((_uri, onSuccess) => onSuccess(1600, 1200));

// Unlike React Native's WebSocket, `ws` throws on an error event that has no listener.
globalThis.WebSocket = class extends require('ws') {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};
