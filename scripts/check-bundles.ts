import { exportBundles } from './bundles/export-bundles';
import { findBundleViolations, type Bundle } from './bundles/find-bundle-violations';
import { withTemporaryDirectory } from './run-expo';

function formatBundle({ platform, modulePaths, bytecodeBytes }: Bundle): string {
  const size =
    bytecodeBytes === null
      ? 'bytecode size not checked on this processor'
      : `${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`;
  return `${platform}: ${modulePaths.length} modules, ${size}`;
}

void withTemporaryDirectory((outputDirectory) => {
  const bundles = exportBundles(outputDirectory);
  console.log(bundles.map(formatBundle).join('\n'));
  const violations = bundles.flatMap(findBundleViolations);
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
  }
});
