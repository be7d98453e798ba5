// Writes the notices that About shows: those of every direct dependency, which covers native code
// and fonts, and of every package with a module in a production bundle.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';
import { exportBundles } from './bundles/export-bundles';
import { buildLicenseTable, type PackageNotice } from './licenses/build-license-table';
import { findPackageDirectories } from './licenses/find-package-directories';
import { PROJECT_DIRECTORY, withTemporaryDirectory } from './run-expo';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'lib/settings/licenses.json');
const NOTICE_FILE_PATTERN = /licen[cs]e|^notice|^copying/i;

const manifestSchema = z.object({ name: z.string(), license: z.string() });

function readPackageNotice(packageDirectory: string): PackageNotice {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const readFile = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const noticeFileNames = readdirSync(directory).filter((name) => NOTICE_FILE_PATTERN.test(name));
  return {
    ...manifestSchema.parse(JSON.parse(readFile('package.json'))),
    text: noticeFileNames.sort().map(readFile).join('\n\n'),
  };
}

void withTemporaryDirectory((outputDirectory) => {
  const packageDirectories = findPackageDirectories([
    ...exportBundles(outputDirectory).flatMap(({ modulePaths }) => modulePaths),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}/package.json`),
  ]);
  const table = buildLicenseTable(packageDirectories.map(readPackageNotice));
  writeFileSync(OUTPUT_PATH, JSON.stringify(table));
  console.log(`Wrote ${table.packages.length} notices to ${OUTPUT_PATH}.`);
});
