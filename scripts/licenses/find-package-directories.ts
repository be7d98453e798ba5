/** Captures up to the innermost `node_modules/<name>` or `node_modules/@<scope>/<name>`. */
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/.][^/]*\/)+/;

/** The project-relative directory of each package that holds one of `modulePaths`. */
export function findPackageDirectories(modulePaths: readonly string[]): string[] {
  const directories = modulePaths.flatMap(
    (modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
  return [...new Set(directories)];
}
