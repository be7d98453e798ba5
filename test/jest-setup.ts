import fc from 'fast-check';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').getRandomValues(array),
}));

// expo-router's testing library loads Reanimated's mock, which breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The bottom sheet warns at each opening, because Jest's ScrollView has no native handle.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};

fc.configureGlobal({ seed: 20270111 });
