import { findBundleViolations } from '@/scripts/bundles/find-bundle-violations';

function findViolations(modulePaths, bytecodeBytes = 6_000_000) {
  return findBundleViolations({ platform: 'ios', modulePaths, bytecodeBytes });
}

test("accepts a package's own dev directory", () => {
  expect(findViolations(['/App.tsx', '/node_modules/package/dev/index.js'])).toEqual([]);
});

test.each(['/dev/robot/fake-robot-link.ts', '/test/block-builders.ts'])(
  'reports %s',
  (modulePath) => {
    expect(findViolations(['/App.tsx', modulePath])).toEqual([
      `The ios bundle contains ${modulePath}.`,
    ]);
  },
);

test('reports bytecode above 6 MB', () => {
  expect(findViolations(['/App.tsx'], 6_000_001)).toEqual([
    'The ios bytecode has 6000001 bytes; the limit is 6000000.',
  ]);
});

test('reports a source map whose paths are not relative to the project root', () => {
  expect(findViolations(['/home/user/trundle/App.tsx'])).toEqual([
    'The ios source map does not list App.tsx at the project root.',
  ]);
});
