import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { findPrivacyViolations } from './privacy/find-privacy-violations';
import { readNativeConfig } from './privacy/read-native-config';
import { PROJECT_DIRECTORY, runExpo, withTemporaryDirectory } from './run-expo';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins', 'lib/theme'];

/** Prebuild edits package.json and writes android/ and ios/, so it runs in a copy. */
function prebuildInto(directory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(directory, ['prebuild', '--no-install']);
}

void withTemporaryDirectory(async (directory) => {
  prebuildInto(directory);
  const violations = findPrivacyViolations(await readNativeConfig(directory));
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
    return;
  }
  console.log('The native configuration matches docs/privacy.md.');
});
