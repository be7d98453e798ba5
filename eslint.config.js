const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['__tests__/**', 'test/**', 'e2e/**'];

const STAND_INS = {
  regex: '^(@|[./]+)/(dev|test|e2e|bench)/',
  message: 'Product code must not import development or test code.',
};
const ADAPTERS = {
  regex: '^(@|[./]+)/adapters/',
  message: 'Only an entry point may import an adapter. Use useServices().',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(@react-native-async-storage/|react-native-(ble-plx|nfc-manager|vision-camera)|expo-(audio|camera|file-system|haptics|keep-awake|print|sharing|speech-recognition))',
  message: 'Only adapters/ may import a device library.',
};
const COMPONENTS = {
  regex: '^(@|[./]+)/(app|components)/',
  message: 'lib/ and adapters/ must not import components.',
};
const ICON_INDEX = {
  regex: '^(lucide-react-native|@lucide/icons)$',
  allowTypeImports: true,
  message: 'Import one icon from "/icons/<name>"; the index adds every icon to the bundle.',
};

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.cache', '**/.expo', 'screenshots', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['__tests__/**/*.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
    },
  },
  restrictImports(['index.tsx'], [STAND_INS]),
  restrictImports(['adapters/**'], [STAND_INS, COMPONENTS]),
  restrictImports(
    ['App.tsx', 'app/**', 'components/**'],
    [STAND_INS, ADAPTERS, DEVICE_LIBRARIES, ICON_INDEX],
  ),
  restrictImports(['lib/**'], [STAND_INS, ADAPTERS, DEVICE_LIBRARIES, ICON_INDEX, COMPONENTS]),
);
