import fc from 'fast-check';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').getRandomValues(array),
}));

// expo-router's testing library loads Reanimated's mock, which breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Unmeasured rows have a height of 0, so FlashList would mount all of them. Its own `jestSetup`
// replaces the same functions, but also replaces the component with an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 750, height: 1334 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 750, height: 100 }),
  };
});

// The bottom sheet warns at each opening, because Jest's ScrollView has no native handle.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};

fc.configureGlobal({ seed: 20270111 });
