import fc from 'fast-check';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').getRandomValues(array),
}));

fc.configureGlobal({ seed: 20270111 });
