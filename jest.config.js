const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  'uuid',
  'lucide-react-native',
  '@lucide',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
];
const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

module.exports = {
  ...preset,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/.cache'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    ignorePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // The entry that Metro uses. The worklets of the CommonJS build capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  // The first render in a worker transforms the whole React Native module graph.
  testTimeout: 180_000,
  // A worker retains each suite's module graph, which exhausts the heap on a machine with few cores.
  workerIdleMemoryLimit: '1500MB',
};
