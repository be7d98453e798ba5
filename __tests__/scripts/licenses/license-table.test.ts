import { buildLicenseTable } from '@/scripts/licenses/build-license-table';
import { findPackageDirectories } from '@/scripts/licenses/find-package-directories';

test('a module belongs to its innermost package, and app code to none', () => {
  const directories = findPackageDirectories([
    '/node_modules/zod/v4/core.js',
    '/node_modules/zod/index.js',
    '/node_modules/expo/node_modules/@expo/log-box/index.js',
    '/lib/cards/deck.ts',
  ]);

  expect(directories).toEqual([
    'node_modules/zod/',
    'node_modules/expo/node_modules/@expo/log-box/',
  ]);
});

test('notices share a paragraph that differs only in its line breaks', () => {
  const table = buildLicenseTable([
    { name: 'second', license: 'MIT', text: 'Copyright B\r\n\r\nPermission is\r\ngranted.' },
    { name: 'first', license: 'MIT', text: 'Copyright A\n\nPermission\nis granted.\n' },
  ]);

  expect(table).toEqual({
    paragraphs: ['Copyright A', 'Permission is granted.', 'Copyright B'],
    packages: [
      { name: 'first', license: 'MIT', paragraphIndices: [0, 1] },
      { name: 'second', license: 'MIT', paragraphIndices: [2, 1] },
    ],
  });
});
