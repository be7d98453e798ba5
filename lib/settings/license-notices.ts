// `npm run generate:licenses` writes this file.
import licenseTable from './licenses.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty for a package that ships no license file. */
  paragraphs: readonly string[];
}

export const LICENSE_NOTICES: readonly LicenseNotice[] = licenseTable.packages.map(
  ({ name, license, paragraphIndices }) => ({
    name,
    license,
    paragraphs: paragraphIndices.flatMap((index) => licenseTable.paragraphs[index] ?? []),
  }),
);
