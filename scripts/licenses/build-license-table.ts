export interface PackageNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The package's license and notice files; empty if it ships none. */
  text: string;
}

interface LicenseTable {
  /** Each distinct paragraph once: most notices differ only in their copyright line. */
  paragraphs: string[];
  packages: { name: string; license: string; paragraphIndices: number[] }[];
}

/** Removes hard line breaks and rules of dashes, so that the text wraps to any screen width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

/** Sorts `notices` by name. A package that is installed in several versions is listed once. */
export function buildLicenseTable(notices: readonly PackageNotice[]): LicenseTable {
  const sortedNotices = [...new Map(notices.map((notice) => [notice.name, notice])).values()].sort(
    (left, right) => left.name.localeCompare(right.name, 'en'),
  );
  const paragraphs = [...new Set(sortedNotices.flatMap(({ text }) => splitParagraphs(text)))];
  return {
    paragraphs,
    packages: sortedNotices.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndices: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
  };
}
