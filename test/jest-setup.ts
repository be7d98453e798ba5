import fc from 'fast-check';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').getRandomValues(array),
}));

// expo-router's testing library loads Reanimated's mock, which breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

fc.configureGlobal({ seed: 20270111 });
